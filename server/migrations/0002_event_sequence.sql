-- Numbers each event at commit. The counter row stays locked until the commit ends, so sequence order
-- equals commit order and a reader that resumes after a sequence misses nothing. It is also the last
-- lock that a transaction takes, so it cannot cause a deadlock.
CREATE FUNCTION assign_event_sequence() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
  next_sequence bigint;
BEGIN
  INSERT INTO event_counters (dealership_id, last_sequence) VALUES (NEW.dealership_id, 1)
  ON CONFLICT (dealership_id) DO UPDATE SET last_sequence = event_counters.last_sequence + 1
  RETURNING last_sequence INTO next_sequence;

  UPDATE events SET sequence = next_sequence WHERE id = NEW.id;
  PERFORM pg_notify('lanebell_signals', json_build_object('type', 'eventsAppended', 'dealershipId', NEW.dealership_id)::text);
  RETURN NULL;
END;
$$;
--> statement-breakpoint
CREATE CONSTRAINT TRIGGER assign_event_sequence AFTER INSERT ON events
DEFERRABLE INITIALLY DEFERRED FOR EACH ROW EXECUTE FUNCTION assign_event_sequence();
