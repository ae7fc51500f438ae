-- Policies choose rows. These grants choose the verbs and the columns.

-- Every member sees every profile's row, so the private columns are withheld here.
GRANT SELECT (id, handle, display_name, avatar_id, avatar_url, last_seen, show_last_seen, is_deleted),
  INSERT,
  UPDATE (handle, display_name, avatar_id, avatar_url, birth_date, last_seen, show_last_seen,
    findable_by_number, cycle_tracking, health_cleared_at)
  ON profiles TO tapri_member;
GRANT SELECT, INSERT, UPDATE (status), DELETE ON friendships TO tapri_member;
GRANT SELECT, INSERT, DELETE ON blocks TO tapri_member;
GRANT SELECT, INSERT ON attachments TO tapri_member;
GRANT SELECT, INSERT, UPDATE ON notification_preferences TO tapri_member;

-- Chats
GRANT SELECT, INSERT, UPDATE (title, active_at, revision) ON conversations TO tapri_member;
GRANT SELECT, INSERT, UPDATE (last_delivered_at, last_read_at, restart_revision), DELETE
  ON members TO tapri_member;
GRANT SELECT, INSERT, UPDATE (pinned, muted, archived) ON chat_preferences TO tapri_member;
GRANT SELECT, INSERT, UPDATE (body, edited_at, deleted_for_all, revision) ON messages TO tapri_member;
GRANT SELECT, INSERT, UPDATE (emoji, paid, responded_at) ON message_responses TO tapri_member;
GRANT SELECT, INSERT ON hidden_messages TO tapri_member;
GRANT SELECT, INSERT, DELETE ON stars TO tapri_member;

-- Calls
GRANT SELECT, INSERT, UPDATE (status, has_rung, answered_at, ended_at, duration_s, revision)
  ON calls TO tapri_member;
GRANT SELECT, INSERT,
  UPDATE (state, session_id, deadline, joined_at, duration_s, is_muted, is_camera_on, is_seen)
  ON call_participants TO tapri_member;

-- Posts and reports
GRANT SELECT, INSERT, UPDATE (text, edited_at), DELETE ON posts TO tapri_member;
GRANT SELECT, INSERT ON post_files, update_views TO tapri_member;
GRANT SELECT, INSERT, DELETE ON reactions, comments, report_files TO tapri_member;
GRANT SELECT, INSERT, UPDATE (status, snapshot_text) ON reports TO tapri_member;

-- Health
GRANT SELECT, INSERT, UPDATE (sleep_h, mood, energy, water_glasses), DELETE
  ON vital_entries TO tapri_member;
GRANT SELECT, INSERT, UPDATE (start_date, end_date, symptoms), DELETE ON cycle_logs TO tapri_member;

-- What the operator publishes
GRANT SELECT ON tiles, offers, products, product_words, devotionals TO tapri_member;
