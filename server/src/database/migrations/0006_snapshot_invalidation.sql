-- Ingest reuses a cached snapshot of a device while the xmin of its device_states row is unchanged. These triggers
-- rewrite that row when a setting that ingest/deviceSnapshots.ts reads is changed in another table.
CREATE FUNCTION invalidate_device_snapshot() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_TABLE_NAME = 'devices' THEN
    UPDATE device_states SET last_seen_at = last_seen_at WHERE device_id = NEW.id;
  ELSE
    UPDATE device_states SET last_seen_at = last_seen_at WHERE device_id = coalesce(NEW.device_id, OLD.device_id);
  END IF;
  RETURN NULL;
END
$$;

CREATE TRIGGER invalidate_device_snapshot
AFTER UPDATE OF low_battery_pct, claimed_at, is_reclaimed, removed_at ON devices
FOR EACH ROW EXECUTE FUNCTION invalidate_device_snapshot();

CREATE TRIGGER invalidate_device_snapshot
AFTER INSERT OR DELETE OR UPDATE OF name, center_lat, center_lng, radius_m, alerts_on, enter_alerts_on ON fences
FOR EACH ROW EXECUTE FUNCTION invalidate_device_snapshot();
