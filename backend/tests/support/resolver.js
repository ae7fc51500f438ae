// Jest loads modules with `require`, and file-type publishes only an `import` entry.
module.exports = (name, options) =>
  options.defaultResolver(
    name,
    name === 'file-type' ? { ...options, conditions: ['node', 'import'] } : options,
  );
