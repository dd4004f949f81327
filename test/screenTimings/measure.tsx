// Run by `npm run bench -- screens`, and not by `npm test`.
import { stdout } from 'node:process';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/app/App';
import { getMedian } from '@/tools/bench/support/report';

import { flushUpdates } from '../driver';
import { createScaledPhone } from './scaledPhone';

const SCALE = 10;
const ROUND_COUNT = 3;
const IDLE_TICK_COUNT = 5;
const TIMEOUT_MS = 900_000;

/** One walk through the app. A named step is timed; the others only lead on. */
const STEPS = [
  [/^Tanakh,/, 'Category'],
  ['Genesis', 'Book Detail'],
  ['Menu', 'book menu'],
  ['Arrange chapters', 'Arrange chapters'],
  ['Back'],
  ['Menu'],
  ['Move', 'Move'],
  ['Back'],
  [/^(Start reading|Continue where)/, 'Reader'],
  ['More', 'Reader menu'],
  [/^History/, 'History'],
  ['Back'],
  ['More'],
  [/^Export/, 'Export'],
  ['Back'],
  [/^Edit cycle/, 'Cycle Editor'],
  ['Add a layer', 'layer picker'],
  ...Array(5).fill(['Back']),
  [/^Search/, 'Search'],
  ['Back'],
  [/^Daily learning/, 'Daily'],
  ['Back'],
  ['Add a book', 'Add a book'],
  ['Back'],
  [/^My scans/],
  ['Sefer', 'Book Detail of a scan'],
  [/^Review and edit/, 'Review scan'],
  ['Back'],
  [/^Send to publisher/, 'Send to publisher'],
  ...Array(3).fill(['Back']),
  ['Settings', 'Settings'],
  ...['Cycles', 'Text and appearance', 'Read aloud', 'Braille display', 'Storage', 'Backup', 'About'].flatMap(
    (title) => [[new RegExp(`^${title}`), title], ['Back']],
  ),
];

let lastCommitMs = 0;

/** Returns the time from the start of `action` to the last render that follows it. */
async function measureUntilIdle(action) {
  const startMs = performance.now();
  await action();
  for (let idleTickCount = 0; idleTickCount < IDLE_TICK_COUNT;) {
    const previousCommitMs = lastCommitMs;
    await flushUpdates();
    idleTickCount = lastCommitMs === previousCommitMs ? idleTickCount + 1 : 0;
  }
  return lastCommitMs - startMs;
}

async function measureWalk(scale) {
  const { services } = await createScaledPhone(scale);
  const launchApp = () =>
    render(
      <Profiler id="app" onRender={() => (lastCommitMs = performance.now())}>
        <App services={services} />
      </Profiler>,
    );
  const times = { 'first launch': await measureUntilIdle(launchApp) };
  await screen.unmount();
  times.launch = await measureUntilIdle(launchApp);
  for (const [name, screenName] of STEPS) {
    const [button] = await screen.findAllByRole('button', { name });
    const elapsedMs = await measureUntilIdle(() => fireEvent.press(button));
    if (screenName) times[screenName] = elapsedMs;
  }
  await screen.unmount();
  return times;
}

async function measureRounds(scale) {
  const rounds = [];
  for (let round = 0; round < ROUND_COUNT; round += 1) rounds.push(await measureWalk(scale));
  return Object.keys(rounds[0]).map((name) => [name, getMedian(rounds.map((times) => times[name]))]);
}

it(
  `no screen takes more than ${SCALE} times as long with ${SCALE} times the data`,
  async () => {
    const usualTimes = await measureRounds(1);
    const scaledTimes = Object.fromEntries(await measureRounds(SCALE));
    const rows = usualTimes.map(([name, usualMs]) => ({ name, usualMs, ratio: scaledTimes[name] / usualMs }));
    for (const { name, usualMs, ratio } of rows) {
      const columns = [
        `${usualMs.toFixed(0)} ms`,
        `${scaledTimes[name].toFixed(0)} ms`,
        `${ratio.toFixed(1)}×`,
      ];
      stdout.write(`${name.padEnd(24)}${columns.map((column) => column.padStart(10)).join('')}\n`);
    }

    expect(rows.filter(({ ratio }) => ratio > SCALE).map(({ name }) => name)).toEqual([]);
  },
  TIMEOUT_MS,
);
