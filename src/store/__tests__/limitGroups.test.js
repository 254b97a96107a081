import { RecordNotFoundError } from 'domain/errors';
import { getMedicationStatus } from 'domain/limits/status';
import { findMedication, findTombstone } from 'domain/records';
import { MANIFEST_KEY } from 'store/persistence/manifest';
import { buildReminder, NOW } from 'test/builders';
import { buildSharedLimit } from 'test/buildSharedLimit';
import { createTestStore, launchStore } from 'test/createTestStore';
import { HOUR_MS } from 'utils/time';

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
});

async function createStoreWithGroup(extraFields) {
  const { collections, ...records } = buildSharedLimit(extraFields);
  const { services, store } = await createTestStore({ ...collections, reminders: [buildReminder(records.extra)] });
  const getData = () => store.getState().data;
  const getStatus = ({ id }) => getMedicationStatus(getData(), findMedication(getData(), id), NOW);
  return { ...records, services, actions: store.getState(), getData, getStatus };
}

function withExtraAmount(group, amountPerUnit) {
  return { members: [group.members[0], { ...group.members[1], amountPerUnit }] };
}

describe('a limit group', () => {
  it('is still there after a restart', async () => {
    const { actions, services, group } = await createStoreWithGroup();

    const added = await actions.addLimitGroup({ name: 'Spacing', members: group.members, minIntervalHours: 3 });

    expect((await launchStore(services)).getState().data.limitGroups).toEqual([group, added.group]);
  });

  it('cannot hold a deleted medication', async () => {
    const { actions, group, extra } = await createStoreWithGroup();
    await actions.deleteMedication(extra.id);

    await expect(actions.addLimitGroup(group)).rejects.toThrow(RecordNotFoundError);
  });

  it('recounts past doses when an amountPerUnit is corrected', async () => {
    const { actions, getStatus, group, regular } = await createStoreWithGroup();

    await actions.updateLimitGroup(group.id, withExtraAmount(group, 650));

    expect(getStatus(regular).usages).toMatchObject([{ total: 1300 }]);
  });

  it('is replaced by a tombstone when it is deleted', async () => {
    const { actions, getData, group } = await createStoreWithGroup();

    await actions.deleteLimitGroup(group.id);

    expect(getData().limitGroups).toEqual([]);
    expect(findTombstone(getData(), group.id)).not.toBeNull();
  });
});

describe('a member', () => {
  it('does not change its group when its nickname is edited', async () => {
    const { actions, getData, group, extra } = await createStoreWithGroup();

    await actions.updateMedication(extra.id, { nickname: 'Night' });

    expect(getData().limitGroups).toEqual([group]);
  });

  it('still counts when it is archived', async () => {
    const { actions, getStatus, regular, extra } = await createStoreWithGroup();

    await actions.updateMedication(extra.id, { archived: true });

    expect(getStatus(regular).usages).toMatchObject([{ total: 1000 }]);
  });

  it('leaves the limit in force for the others when it is deleted', async () => {
    const { actions, getStatus, regular, extra } = await createStoreWithGroup();

    await actions.deleteMedication(extra.id);

    expect(getStatus(regular).usages).toMatchObject([{ total: 0, limit: 3000 }]);
  });

  it('takes the group with it when it is the last to be deleted', async () => {
    const { actions, getData, regular, extra } = await createStoreWithGroup();

    await actions.deleteMedication(extra.id);
    await actions.deleteMedication(regular.id);

    expect(getData().limitGroups).toEqual([]);
  });

  it('counts a new unit by its new amountPerUnit, and marks doses in the old unit as mixed', async () => {
    const { actions, getStatus, group, regular, extra } = await createStoreWithGroup();

    await actions.updateMedication(extra.id, { unit: 'mL', defaultAmount: 10, amountsPerUnit: { [group.id]: 32 } });
    await actions.logDose({ medicationId: extra.id, source: 'app' });

    expect(getStatus(regular).usages).toMatchObject([{ total: 320, hasMixedUnits: true }]);
  });

  it('does not apply the amountPerUnit of its old unit to a new one', async () => {
    const { actions, getStatus, regular, extra } = await createStoreWithGroup();

    await actions.updateMedication(extra.id, { unit: 'mg', defaultAmount: 500 });
    await actions.logDose({ medicationId: extra.id, source: 'app' });

    expect(getStatus(regular).usages).toMatchObject([{ total: 500 }]);
  });
});

describe('a new product', () => {
  async function switchTo325(extraFields, changes) {
    const setup = await createStoreWithGroup(extraFields);
    const productChanges = { strength: '325 mg', amountsPerUnit: { [setup.group.id]: 325 }, ...changes };
    return { ...setup, ...(await setup.actions.replaceProduct(setup.extra.id, productChanges)) };
  }

  it('leaves six 500 mg tablets counted as 3000 mg', async () => {
    const { getStatus, medication } = await switchTo325({ doseAmount: 6 });

    expect(getStatus(medication)).toMatchObject({ kind: 'maxReached', usages: [{ total: 3000 }] });
  });

  it('is counted by its own amountPerUnit', async () => {
    const { actions, getStatus, medication } = await switchTo325();

    await actions.logDose({ medicationId: medication.id, source: 'app' });

    expect(getStatus(medication).usages).toMatchObject([{ total: 1650 }]);
  });

  it('archives the old product with its strength', async () => {
    const { getData, extra } = await switchTo325();

    expect(findMedication(getData(), extra.id)).toMatchObject({ archived: true, strength: '500 mg' });
  });

  it('waits for the spacing after a dose of the old product', async () => {
    const { getStatus, medication } = await switchTo325({ minIntervalHours: 6 });

    expect(getStatus(medication)).toMatchObject({ kind: 'wait', endTime: NOW + 5 * HOUR_MS });
  });

  it('still waits after a second switch', async () => {
    const { actions, getStatus, medication } = await switchTo325({ minIntervalHours: 6 });

    const second = await actions.replaceProduct(medication.id, { strength: '650 mg' });

    expect(getStatus(second.medication).kind).toBe('wait');
  });

  it('is saved in one commit', async () => {
    const { actions, services, extra } = await createStoreWithGroup();
    const setItem = jest.spyOn(services.storage, 'setItem');

    await actions.replaceProduct(extra.id, { strength: '325 mg' });

    expect(setItem.mock.calls.filter(([key]) => key === MANIFEST_KEY)).toHaveLength(1);
  });

  it('takes over the reminders', async () => {
    const { getData, medication } = await switchTo325();

    expect(getData().reminders).toMatchObject([{ medicationId: medication.id, enabled: true }]);
  });

  it('does not keep the old strength in its name, or the old concept id', async () => {
    const { medication } = await switchTo325();

    expect(medication).toMatchObject({ clinicalName: 'acetaminophen 325 mg Oral Tablet', conceptId: null });
  });

  it.each([
    [{}, null],
    [{ stock: 30 }, 30],
  ])('with the changes %j has the stock %p, not that of the old product', async (changes, expectedStock) => {
    const { medication } = await switchTo325({ stock: 18 }, changes);

    expect(medication.stock).toBe(expectedStock);
  });

  it('is created from a new amountPerUnit in the group, without recounting past doses', async () => {
    const { actions, getData, getStatus, group, extra } = await createStoreWithGroup();

    await actions.updateLimitGroupWithNewProducts(group.id, withExtraAmount(group, 650), [extra.id]);

    const medication = getData().medications.at(-1);
    expect(medication).toMatchObject({ nickname: 'Extra', strength: '650 mg', archived: false });
    expect(getData().limitGroups[0].members.map((member) => member.amountPerUnit)).toEqual([325, 500, 650]);
    expect(getStatus(medication).usages).toMatchObject([{ total: 1000 }]);
  });
});
