-- Policies choose rows. These grants choose the verbs and, for updates, the columns.
GRANT SELECT, INSERT,
  UPDATE (handle, display_name, birth_date, last_seen, show_last_seen, findable_by_number)
  ON profiles TO tapri_member;
GRANT SELECT, INSERT, UPDATE (status), DELETE ON friendships TO tapri_member;
GRANT SELECT, INSERT, DELETE ON blocks TO tapri_member;
GRANT SELECT, INSERT, UPDATE (active_at, revision) ON conversations TO tapri_member;
GRANT SELECT, INSERT, UPDATE (last_delivered_at, last_read_at) ON members TO tapri_member;
GRANT SELECT, INSERT ON messages TO tapri_member;
GRANT SELECT ON tiles TO tapri_member;
