GRANT SELECT, INSERT, UPDATE (status, has_rung, answered_at, ended_at, duration_s, revision)
  ON calls TO tapri_member;
GRANT SELECT, INSERT,
  UPDATE (state, session_id, deadline, joined_at, duration_s, is_muted, is_camera_on, is_seen)
  ON call_participants TO tapri_member;
GRANT SELECT, INSERT, UPDATE ON notification_preferences TO tapri_member;
