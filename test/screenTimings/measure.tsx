// Run by `npm run bench -- screens`, and not by `npm test`.
import { stdout } from 'node:process';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { App } from '@/app/App';
import { getMedian } from '@/tools/bench/support/report';

import { flushUpdates } from '../driver';
import { createScaledPhone } from './scaledPhone';

const SCALE = 10;
const ROUND_COUNT = 3;
const IDLE_TICK_COUNT = 5;
const TIMEOUT_MS = 900_000;

const toggleRestoreSwitch = () => fireEvent(screen.getByRole('switch'), 'valueChange', true);
const enableScreenReader = ({ services }) => act(() => services.screenReader.isEnabled.setValue(true));
const queueSavedBackup = ({ scanning, sharedFiles }) =>
  scanning.queueFile('backup.zip', sharedFiles.at(-1).content);
const listBackSteps = (count) => Array(count).fill(['Back']);

/**
 * One walk through every screen. A step is a button's name or a function of the phone. One with a screen's name is timed,
 * up to the heading that its third item names, if any; the others only lead on.
 */
const STEPS = [
  [/^Tanakh,/, 'Category'],
  ['Genesis', 'Book Detail'],
  ['Menu', 'book menu'],
  ['Arrange chapters', 'Arrange chapters'],
  ['Back'],
  ['Menu'],
  ['Move', 'Move'],
  ['Back'],
  ['Menu'],
  ['Rename', 'Rename'],
  ['Back'],
  [/^(Start reading|Continue where)/, 'Reader'],
  ['More', 'Reader menu'],
  [/^History/, 'History'],
  ['Back'],
  ...['Bookmark', 'Go to paragraph', 'Export'].flatMap((title) => [
    ['More'],
    [new RegExp(`^${title}`), title],
    ['Back'],
  ]),
  [/^Edit cycle/, 'Cycle Editor'],
  ['Add a layer', 'layer picker'],
  ...listBackSteps(2),
  ['Read aloud'],
  ['Download the voice'],
  [/^Now reading/, 'Now reading'],
  ['Stop reading'],
  ...listBackSteps(4),
  [/^Search/, 'Search'],
  ['Back'],
  [/^Daily learning/, 'Daily'],
  [/, Weekly Portion · /, 'Portion'],
  ['Back'],
  [/^Prayer Book/, 'Prayer Book'],
  ['Weekday'],
  ['Morning', 'a prayer service'],
  ...listBackSteps(4),
  ['Add a book', 'Add a book'],
  ['Back'],
  [/^My scans/],
  ['Sefer', 'Book Detail of a scan'],
  [/^Review and edit/, 'Review scan'],
  [/יסוד החסידות/, 'scan paragraph editor'],
  ['Back'],
  ['Add pages'],
  [/^Photograph/, 'Capture'],
  ...listBackSteps(2),
  [/^Send to publisher/, 'Send to publisher'],
  ...listBackSteps(3),
  ['Settings', 'Settings'],
  ...[
    ['Cycles'],
    ['Text and appearance', [/^Typeface/, 'Typeface']],
    ['Read aloud', [/^Voice licence/, 'Voice licence']],
    ['Schedules and rite'],
    ['Braille display'],
    ['Shortcuts'],
    ['Assigned keys', ['Next cycle', 'key capture']],
    ['Language'],
    ['Storage'],
    ['About', [/^MIT/, 'Licence']],
  ].flatMap(([title, ...childSteps]) => [
    [new RegExp(`^${title}`), title],
    ...childSteps,
    ...listBackSteps(1 + childSteps.length),
  ]),
  [toggleRestoreSwitch, 'Restore arrangement'],
  ['Back'],
  [/^Backup/, 'Backup'],
  [/^Save a backup/, 'Backup made', 'Backup made'],
  [queueSavedBackup],
  ['Back'],
  [/^Backup/],
  [/^Restore from/],
  ['Restore', 'Restored', 'Backup restored'],
  ['Go to Library'],
  [enableScreenReader, 'display set-up', 'Set up your display'],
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
  const phone = await createScaledPhone(scale);
  const launchApp = () =>
    render(
      <Profiler id="app" onRender={() => (lastCommitMs = performance.now())}>
        <App services={phone.services} />
      </Profiler>,
    );
  const times = { 'first launch': await measureUntilIdle(launchApp) };
  await screen.unmount();
  times.launch = await measureUntilIdle(launchApp);
  for (const [target, screenName, headingName] of STEPS) {
    const [button] =
      typeof target === 'function' ? [] : await screen.findAllByRole('button', { name: target });
    const elapsedMs = await measureUntilIdle(async () => {
      await (button ? fireEvent.press(button) : target(phone));
      if (headingName) await screen.findByRole('heading', { name: headingName });
    });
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
