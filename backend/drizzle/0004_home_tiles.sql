INSERT INTO tiles (id, title, icon, route, "order") VALUES
  ('investing', 'Investing', 'trending-up', 'Investing', 60);
