import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

type Change<Data> = (data: Data) => Data;

interface PersistedState<Data> {
  data: Data;
  isHydrated: boolean;
  /** Changes made before a successful read. They are replayed on the stored data. */
  pendingChanges: Change<Data>[];
}

interface PersistedStoreOptions<Data> {
  storageKey: string;
  version: number;
  schema: z.ZodType<Data>;
  initialData: Data;
}

export interface PersistedStore<Data> {
  useStore: UseBoundStore<StoreApi<PersistedState<Data>>>;
  /** Never rejects. After a failed read, the next update reads again. */
  hydrate: () => Promise<void>;
  /** Applies `change` at once, and resolves to whether it was stored. */
  update: (change: Change<Data>) => Promise<boolean>;
}

const envelopeSchema = z.object({ version: z.number(), state: z.unknown().optional() });

/** An array schema that skips invalid entries instead of failing. */
export function createEntriesSchema<Entry>(entrySchema: z.ZodType<Entry>): z.ZodType<Entry[]> {
  return z
    .array(z.unknown())
    .transform((entries) => entries.flatMap((entry) => entrySchema.safeParse(entry).data ?? []));
}

/**
 * A zustand store kept in AsyncStorage. It does not use the `persist` middleware, which overwrites
 * storage on a write before hydration or after a failed read.
 */
export function createPersistedStore<Data>({
  storageKey,
  version,
  schema,
  initialData,
}: PersistedStoreOptions<Data>): PersistedStore<Data> {
  const useStore = create<PersistedState<Data>>(() => ({
    data: initialData,
    isHydrated: false,
    pendingChanges: [],
  }));

  async function readData(): Promise<Data> {
    const text = await AsyncStorage.getItem(storageKey);
    if (text === null) return initialData;

    let storedVersion = version;
    try {
      const envelope = envelopeSchema.parse(JSON.parse(text));
      storedVersion = envelope.version;
      if (storedVersion === version) return schema.parse(envelope.state);
    } catch {
      console.warn(`${storageKey} is corrupt; its text is kept in ${storageKey}.corrupt`);
      await AsyncStorage.setItem(`${storageKey}.corrupt`, text);
      return initialData;
    }
    // Only version 1 exists. An older version is migrated here; a newer one is left untouched.
    throw new Error(`${storageKey} has version ${storedVersion}, expected ${version}`);
  }

  async function hydrate(): Promise<void> {
    if (useStore.getState().isHydrated) return;
    try {
      const storedData = await readData();
      const { isHydrated, pendingChanges } = useStore.getState();
      // A concurrent read finished first, and memory may have changed since.
      if (isHydrated) return;
      const data = pendingChanges.reduce<Data>((current, change) => change(current), storedData);
      useStore.setState({ data, isHydrated: true, pendingChanges: [] });
      if (pendingChanges.length > 0) await writeData();
    } catch (error) {
      console.warn(`Could not read ${storageKey}`, error);
    }
  }

  async function writeData(): Promise<boolean> {
    try {
      const state = useStore.getState().data;
      await AsyncStorage.setItem(storageKey, JSON.stringify({ version, state }));
      return true;
    } catch (error) {
      console.warn(`Could not write ${storageKey}`, error);
      return false;
    }
  }

  async function update(change: Change<Data>): Promise<boolean> {
    const { data, isHydrated, pendingChanges } = useStore.getState();
    useStore.setState({ data: change(data) });
    if (!isHydrated) {
      useStore.setState({ pendingChanges: [...pendingChanges, change] });
      await hydrate();
    }
    return useStore.getState().isHydrated && writeData();
  }

  return { useStore, hydrate, update };
}
