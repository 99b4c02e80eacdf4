import { selectMaxes } from '@muster/mobile/features/maxes/selectors';
import { selectQueueEntries } from '@muster/mobile/sync/queue-slice';
import { selectLogs, selectUser } from '@muster/mobile/sync/selectors';
import { expect } from 'vitest';
import { createAthlete } from '../../support/athlete';
import { createPhone } from '../../support/phone';
import { ACTIONS, createLedger } from './actions';
import { createFaultyNetwork } from './faulty-network';

const sortStrings = (strings: string[]) => strings.toSorted();

/** A saved version must remain unless the athlete saw it and saved over it. */
function listExpectedVersions({ versions }) {
  const replacedNotes = new Set(versions.flatMap((version) => version.parentNotes));
  const remaining = versions.filter(
    ({ notes, isDeleted }) => !isDeleted && !replacedNotes.has(notes),
  );
  return sortStrings(remaining.map(({ logId, notes }) => `${logId} ${notes}`));
}

function expectPhoneToMatchLedger(phone, ledger) {
  const versions = phone
    .select(selectLogs)
    .flatMap((log) => log.versions.map(({ notes }) => `${log.id} ${notes}`));

  expect(sortStrings(versions)).toEqual(listExpectedVersions(ledger));
  expect(new Set(phone.select(selectMaxes).map(({ id }) => id))).toEqual(ledger.maxIds);
  expect(phone.select(selectUser)).toMatchObject(ledger.profile);
  expect(phone.select(selectQueueEntries)).toEqual([]);
  expect(phone.recordedErrors).toEqual([]);
}

async function settle(phones, network) {
  network.stopFaults();
  await network.relaunchKilledPhones();
  for (const phone of phones) {
    phone.ports.getCurrentTime = () => new Date();
    phone.emit('foreground');
    await phone.synchronize();
  }
  await network.deliverDelayedRequests();
  for (const phone of phones) await phone.synchronize();
}

/** Runs a schedule on two real app stores, and throws unless both end with exactly what was saved. */
export async function runSchedule(server, { actions, faults }, ports = {}) {
  const athlete = await createAthlete(server);
  const phones = [createPhone(server, { ports }), createPhone(server, { ports })];
  const ledger = createLedger();

  try {
    // Both phones begin with one log in common, so that rival edits are frequent.
    await phones[0].signIn(athlete);
    await ACTIONS.addLog({ phone: phones[0], ledger });
    await phones[0].synchronize();
    await phones[1].signIn(athlete);

    const network = createFaultyNetwork(phones, faults);
    for (const action of actions) {
      await network.relaunchKilledPhones();
      await ACTIONS[action.type]({ ...action, phone: phones[action.phoneIndex], ledger, network });
    }
    await settle(phones, network);

    for (const phone of phones) expectPhoneToMatchLedger(phone, ledger);
    expect(phones[0].select(selectLogs)).toEqual(phones[1].select(selectLogs));
  } finally {
    await Promise.all(phones.map((phone) => phone.kill()));
  }
}
