import fc from 'fast-check';
import { v5 } from 'uuid';

import { clearAnswer } from '@/application/answers';
import { carryTodos, deleteItem, toggleItem } from '@/application/checklists';
import { fakeClock } from '@/platform/clock.fake';
import { fakeStorage, type FakeCloud, type FakeStorage } from '@/platform/sync/cloud.fake';
import { CloudError } from '@/platform/sync/cloudError';

import { givenPrompt, promptNamed } from './journal';
import { testDatabase } from './sqlite';
import { DAY_MS, syncedDevice, textOf, type SyncedDevice } from './syncedDevice';

const DATES = ['2026-06-01', '2026-06-02', '2026-06-03'];
const LABELS = ['Thoughts', 'Gratitude'];
const DELIVERIES = ['whole', 'whole', 'unlisted', 'pending', 'torn', 'unsent'] as const;

type World = {
  storage: FakeStorage;
  devices: SyncedDevice[];
  /** Phones that were replaced. Earlier versions stay on the phone that kept them. */
  retired: SyncedDevice[];
  newId: () => string;
  /** Each typed word, and each photo's content, is unique. */
  typed: string[];
  /** What a user replaced or deleted while looking at it. */
  givenUp: string[];
};

type Move = (world: World, device: SyncedDevice, choice: number) => Promise<unknown>;

const pick = <T>(options: readonly T[], choice: number) => options[choice % options.length]!;
const placeOf = (choice: number) => [pick(LABELS, choice), pick(DATES, choice >> 1)] as const;

function newWord({ typed }: World) {
  typed.push(`<word ${typed.length}>`);
  return typed.at(-1)!;
}

function onTodo(change: (...args: [...Parameters<Move>, Todo]) => Promise<unknown>): Move {
  return async (world, device, choice) => {
    const todos = await device.todos(pick(DATES, choice));
    if (todos.length > 0) await change(world, device, choice, pick(todos, choice >> 2));
  };
}
type Todo = Awaited<ReturnType<SyncedDevice['todos']>>[number];

const append: Move = async (world, device, choice) => {
  const text = (await device.answer(...placeOf(choice))) ?? '';
  await device.write(...placeOf(choice), text + newWord(world));
};

async function syncWith(device: SyncedDevice, faults: Partial<FakeCloud>) {
  Object.assign(device.cloud, faults);
  const status = await device.sync();
  Object.assign(device.cloud, { before: null, delivery: () => 'whole' });
  if ('reason' in status && status.state === 'error') throw new Error(JSON.stringify(status));
}

const MOVES = {
  append,
  rewrite: async (world, device, choice) => {
    world.givenUp.push(String(await device.answer(...placeOf(choice))));
    await device.write(...placeOf(choice), newWord(world));
  },
  clear: async (_world, device, choice) =>
    clearAnswer(device.journal, await device.slot(...placeOf(choice))),
  photo: (world, device, choice) => device.addPhoto('View', pick(DATES, choice), newWord(world)),
  addTodo: (world, device, choice) => device.writeTodo(pick(DATES, choice), newWord(world)),
  editTodo: onTodo((world, device, _choice, { id, date, text }) => {
    world.givenUp.push(text);
    return device.writeTodo(date, newWord(world), id);
  }),
  tickTodo: onTodo((_world, device, _choice, todo) => toggleItem(device.journal, todo)),
  deleteTodo: onTodo((world, device, _choice, { id, text }) => {
    world.givenUp.push(text);
    return deleteItem(device.journal, id);
  }),
  carry: (_world, device, choice) => carryTodos(device.journal, pick(DATES, choice)),
  changePrompt: async (_world, { journal }, choice) => {
    const prompt = { ...(await promptNamed(journal, 'Movement')), goal: choice + 1 };
    await journal.write((tx) => tx.save({ prompts: [prompt] }));
  },
  wait: async ({ devices }, _device, choice) => {
    const time = pick([1, 60_000, DAY_MS, 20 * DAY_MS], choice);
    for (const { clock } of devices) clock.advance(time);
  },
  skewClock: async (_world, { clock }, choice) => clock.advance((choice - 500) * 600_000),
  toggleOffline: async (_world, { cloud }) => {
    cloud.behaviour = cloud.behaviour === 'succeed' ? 'unavailable' : 'succeed';
  },
  sync: (_world, device) => syncWith(device, {}),
  syncAllAtOnce: ({ devices }) => Promise.all(devices.map((device) => syncWith(device, {}))),
  syncLateAndTorn: (_world, device, choice) =>
    syncWith(device, {
      delivery: (name) => pick(DELIVERIES, choice + parseInt(v5(name, v5.URL).slice(0, 4), 16)),
    }),
  syncCutOff: (_world, device, choice) => {
    let calls = 0;
    return syncWith(device, {
      before: () => {
        if (calls++ >= choice % 8) throw new CloudError('offline');
      },
    });
  },
  // The file is stored but the answer is lost, so its records are sent a second time.
  syncAnswerLost: async (_world, device) => {
    const { folder } = device.cloud;
    const { write } = folder;
    folder.write = (...file) =>
      write(...file).then(() => Promise.reject(new CloudError('offline')));
    await syncWith(device, {});
    folder.write = write;
  },
  syncWhileTyping: (world, device, choice) =>
    syncWith(device, {
      before: async (call) => void (call === 'write' && (await append(world, device, choice))),
    }),
  // Enough small batches for a fold.
  typeForLong: async (world, device, choice) => {
    for (let burst = 0; burst < 7; burst++) {
      await append(world, device, choice);
      await syncWith(device, {});
    }
  },
  repeatFile: async ({ storage: { batches }, newId }, _device, choice) => {
    if (batches.size === 0) return;
    const [name, bytes] = pick([...batches], choice);
    batches.set(name.replace(/\w{8}\.json$/, `${newId().slice(0, 8)}.json`), bytes);
  },
  loseFiles: async ({ storage }, _device, choice) => {
    for (const files of [storage.batches, storage.photos]) {
      if (choice % 4 === 0) files.clear();
      else files.delete(pick([...files.keys()], choice));
    }
  },
  restoreOntoNewPhone: async ({ storage, devices, retired, newId }, device) => {
    const database = testDatabase(device.database.raw.serialize(), ':memory:');
    const phone = await syncedDevice(storage, { clock: device.clock, database, newId });
    for (const [name, bytes] of device.photoFiles.files) phone.photoFiles.files.set(name, bytes);
    retired.push(...devices.splice(devices.indexOf(device), 1, phone));
  },
} satisfies Record<string, Move>;

const moveNames = Object.keys(MOVES) as (keyof typeof MOVES)[];

export const histories = fc.array(
  fc.record({
    move: fc.constantFrom(...moveNames, 'sync', 'sync', 'rewrite', 'wait'),
    device: fc.nat(2),
    choice: fc.noBias(fc.nat(1000)),
  }),
  { maxLength: 80, size: 'max' }
);

async function newWorld(): Promise<World> {
  const storage = fakeStorage();
  let ids = 0;
  const newId = () => v5(String(ids++), v5.URL);
  const devices: SyncedDevice[] = [];
  for (const skew of [0, -3 * DAY_MS, 90_000]) {
    const clock = fakeClock(Date.UTC(2026, 5, 3) + skew);
    const device = await syncedDevice(storage, { clock, newId });
    await givenPrompt(device.journal, 'photo', { id: v5('View', v5.URL), label: 'View' });
    devices.push(device);
  }
  return { storage, devices, retired: [], newId, typed: [], givenUp: [] };
}

async function comeToRest(devices: SyncedDevice[]) {
  for (const device of [...devices, ...devices]) {
    device.cloud.behaviour = 'succeed';
    expect(await device.sync({ thorough: true })).toEqual({ state: 'on' });
  }
}

function keptOn(device: SyncedDevice) {
  return device.earlierVersions().map(({ kind, content }) => {
    const picture = device.photoFiles.files.get(`${content}.jpg`) ?? [];
    return kind === 'photo' ? Buffer.from(picture).toString() : content;
  });
}

/** Plays the moves, lets every device sync undisturbed, and checks the outcome. */
export async function playHistory(
  moves: typeof histories extends fc.Arbitrary<infer T> ? T : never
) {
  const world = await newWorld();
  const { storage, devices, retired, newId } = world;
  for (const { move, device, choice } of moves) await MOVES[move](world, devices[device]!, choice);
  await comeToRest(devices);

  // Much later, a new phone finds the whole journal in the cloud, and nothing that has left it.
  const later = Math.max(...devices.map(({ clock }) => clock.now())) + 400 * DAY_MS;
  devices[0]!.clock.set(later);
  await devices[0]!.sync();
  const newcomer = await syncedDevice(storage, { newId });
  await comeToRest([newcomer]);
  for (const device of devices) await device.sync({ thorough: true });

  const records = JSON.stringify(await newcomer.records());
  const pictures = [];
  for (const date of DATES) {
    const name = `${await newcomer.answer('View', date)}.jpg`;
    if (name === 'null.jpg') continue;
    const copies = [newcomer, ...devices].map(({ photoFiles }) => photoFiles.files.get(name));
    expect(copies).toEqual(copies.map(() => storage.photos.get(name) ?? 'a file in the cloud'));
    pictures.push(Buffer.from(copies[0]!).toString());
  }
  for (const device of devices) expect(JSON.stringify(await device.records())).toBe(records);

  const journal = records + pictures.join();
  const elsewhere = [...world.givenUp, ...[...devices, ...retired].flatMap(keptOn)].join();
  const gone = world.typed.filter((word) => !journal.includes(word));
  const cloud = textOf(storage.batches);
  expect(gone.filter((word) => !elsewhere.includes(word))).toEqual([]);
  expect(gone.filter((word) => cloud.includes(word))).toEqual([]);
  for (const { database } of [newcomer, ...devices, ...retired]) database.raw.close();
}
