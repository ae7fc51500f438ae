# Build from the repository's root: docker build -f backend/Dockerfile -t tapri .
FROM node:24-bookworm-slim AS manifests
WORKDIR /app
COPY package.json package-lock.json ./
COPY contract/package.json contract/
COPY backend/package.json backend/

FROM manifests AS build
RUN npm ci --workspace backend --ignore-scripts
COPY tsconfig.base.json ./
COPY contract contract
COPY backend backend
RUN npm run build --workspace backend

FROM manifests
ENV NODE_ENV=production
# ExifTool, which takes the location out of files, runs on Perl.
RUN apt-get update \
  && apt-get install --yes --no-install-recommends perl \
  && rm -rf /var/lib/apt/lists/*
# `--omit dev` alone keeps those that the phone app's dependencies also use.
RUN npm pkg delete devDependencies --workspace backend \
  && npm install --workspace backend --omit dev --ignore-scripts \
  && npm cache clean --force \
  && install -d -o node -g node /var/lib/tapri
COPY --from=build /app/backend/build backend/build
WORKDIR /app/backend
USER node
HEALTHCHECK CMD ["node", "-e", "fetch(`http://127.0.0.1:${process.env.PORT || 4000}/healthz`)"]
CMD ["node", "--enable-source-maps", "build/bin/server.js"]
