import { openDatabaseAsync } from 'expo-sqlite';
import { create } from 'zustand';

import { SwitchRow } from '@/components/forms/switch-row';

/** A temporary trigger belongs to the connection, so it never reaches the database file. */
const FILL_DISK_SQL = `
    pragma temp_store = memory;
    create temp trigger if not exists full_disk before insert on attempts
    begin select raise(abort, 'database or disk is full'); end;`;
const FREE_DISK_SQL = 'drop trigger if exists temp.full_disk';

/** Outside the component, since the trigger lasts as long as the connection. */
const useIsDiskFull = create(() => false);

export function FullDiskSwitch({ databaseName }: { databaseName: string }) {
    async function setDiskFull(isFull: boolean) {
        // For a database that is open, expo-sqlite returns the app's own connection.
        const connection = await openDatabaseAsync(databaseName);
        await connection.execAsync(isFull ? FILL_DISK_SQL : FREE_DISK_SQL);
        useIsDiskFull.setState(isFull);
    }

    return (
        <SwitchRow
            title="Full disk"
            description="Saving an attempt fails."
            value={useIsDiskFull()}
            onChange={setDiskFull}
        />
    );
}
