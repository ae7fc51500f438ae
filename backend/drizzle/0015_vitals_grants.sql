GRANT UPDATE (cycle_tracking, health_cleared_at) ON profiles TO tapri_member;
GRANT SELECT, INSERT, UPDATE (sleep_h, mood, energy, water_glasses), DELETE
  ON vital_entries TO tapri_member;
GRANT SELECT, INSERT, UPDATE (start_date, end_date, symptoms), DELETE ON cycle_logs TO tapri_member;
