-- Records every committed row change, so that a test can list the changes of a request and revert them.
CREATE SCHEMA journal;

CREATE TABLE journal.tables AS
SELECT relname::text AS table_name,
    string_agg(quote_ident(attname), ', ') AS all_columns,
    string_agg(quote_ident(attname), ', ') FILTER (WHERE indkey IS NULL OR attnum = ANY (indkey)) AS key_columns
FROM pg_class
JOIN pg_attribute ON attrelid = pg_class.oid AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
LEFT JOIN pg_index ON indrelid = pg_class.oid AND indisprimary
WHERE relnamespace = 'public'::regnamespace AND relkind = 'r'
GROUP BY relname;

CREATE UNLOGGED TABLE journal.changes (
    sequence bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    table_name text NOT NULL,
    old_row text,
    new_row text
);

CREATE FUNCTION journal.record_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF OLD::text IS DISTINCT FROM NEW::text THEN
        INSERT INTO journal.changes (table_name, old_row, new_row) VALUES (TG_TABLE_NAME, OLD::text, NEW::text);
    END IF;
    RETURN NULL;
END $$;

CREATE PROCEDURE journal.revert_changes() LANGUAGE plpgsql AS $$
DECLARE
    change record;
BEGIN
    SET CONSTRAINTS ALL DEFERRED;
    FOR change IN SELECT * FROM journal.changes JOIN journal.tables USING (table_name) ORDER BY sequence DESC LOOP
        EXECUTE format(
            'WITH old_row AS (SELECT ($1::%1$I).*), new_row AS (SELECT ($2::%1$I).*) ' || CASE
                WHEN change.old_row IS NULL THEN 'DELETE FROM %1$I WHERE (%3$s) = (SELECT %3$s FROM new_row)'
                WHEN change.new_row IS NULL THEN 'INSERT INTO %1$I (%2$s) OVERRIDING SYSTEM VALUE SELECT %2$s FROM old_row'
                ELSE 'UPDATE %1$I SET (%2$s) = (SELECT %2$s FROM old_row) WHERE (%3$s) = (SELECT %3$s FROM new_row)'
            END,
            change.table_name, change.all_columns, change.key_columns
        ) USING change.old_row, change.new_row;
    END LOOP;
    DELETE FROM journal.changes;
END $$;

DO $$
DECLARE
    statement text;
BEGIN
    FOR statement IN
        -- The guard of an append-only table would refuse the revert.
        SELECT format('ALTER TABLE %I DISABLE TRIGGER %I', event_object_table, trigger_name)
        FROM information_schema.triggers WHERE action_timing = 'BEFORE' AND event_manipulation = 'DELETE'
        UNION ALL
        -- A cascade is recorded after its parent row, and so is reverted before it.
        SELECT format('ALTER TABLE %s ALTER CONSTRAINT %I DEFERRABLE INITIALLY IMMEDIATE', conrelid::regclass, conname)
        FROM pg_constraint WHERE contype = 'f' AND NOT condeferrable
        UNION ALL
        SELECT format('CREATE TRIGGER record_change AFTER INSERT OR UPDATE OR DELETE ON %I '
            'FOR EACH ROW EXECUTE FUNCTION journal.record_change()', table_name)
        FROM journal.tables
    LOOP
        EXECUTE statement;
    END LOOP;
END $$;
