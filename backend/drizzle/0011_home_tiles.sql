INSERT INTO tiles (id, title, icon, route, "order") VALUES
  ('vitals', 'Vitals', 'favorite', 'Vitals', 10),
  ('rides', 'Rides', 'local-taxi', 'Rides', 20),
  ('prices', 'Price Scout', 'sell', 'Prices', 30),
  ('faith', 'Faith', 'self-improvement', 'Faith', 40),
  ('weather', 'Weather', 'cloud', 'Weather', 50),
  ('investing', 'Investing', 'trending-up', 'Investing', 60),
  ('mini-apps', 'Mini-apps', 'apps', 'MiniApps', 70);
