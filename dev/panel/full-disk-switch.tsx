import { openDatabaseAsync } from 'expo-sqlite';
import { create } from 'zustand';

import { SwitchRow } from '@/components/forms/switch-row';

const DEFAULT_MAX_PAGE_COUNT = 1_073_741_823;

/** Outside the component, since the setting lasts as long as the connection. */
const useIsDiskFull = create(() => false);

export function FullDiskSwitch({ databaseName }: { databaseName: string }) {
    async function setDiskFull(isFull: boolean) {
        // For a database that is open, expo-sqlite returns the app's own connection.
        const connection = await openDatabaseAsync(databaseName);
        // A limit below the file's size stands for that size, so growth fails with SQLITE_FULL.
        await connection.execAsync(
            `pragma max_page_count = ${isFull ? 1 : DEFAULT_MAX_PAGE_COUNT}`,
        );
        useIsDiskFull.setState(isFull);
    }

    return (
        <SwitchRow
            title="Full disk"
            description="The database cannot grow, so the next attempt fails to save."
            value={useIsDiskFull()}
            onChange={setDiskFull}
        />
    );
}
