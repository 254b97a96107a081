import { act, screen } from '@testing-library/react-native';

import { buildMedication } from 'test/builders';
import { buildSharedLimit } from 'test/buildSharedLimit';
import { enterText, pressButton, pressControl, renderApp } from 'test/renderApp';

function listMedications(store) {
  return store.getState().data.medications;
}

async function openAddForm(query, rowName) {
  const app = await renderApp();
  await pressButton('Add medication');
  await enterText('Search by name or brand', query);
  await pressButton(rowName);
  return app;
}

/** Opens the form of the last of collections.medications. */
async function openEditForm(collections) {
  const app = await renderApp(collections);
  await pressButton(new RegExp(`^${collections.medications.at(-1).nickname}\\.`));
  await pressButton('Edit');
  return app;
}

async function pickUnit(unitLabel) {
  await pressButton(/^Unit,/);
  await pressControl('radio', unitLabel);
}

describe('adding', () => {
  it('takes the unit from the dosage form, and leaves the dose and limits blank', async () => {
    await openAddForm('albu', /Metered Dose Inhaler/);

    for (const label of ['Amount', 'Minimum interval, hours', 'Daily maximum, puffs']) {
      expect(screen.getByLabelText(label)).toHaveDisplayValue('');
    }
  });

  it('saves every field', async () => {
    const { store } = await openAddForm('Calpol', 'Enter manually');
    await pickUnit('mL');
    await pressButton('More limits');
    await pressControl('radio', 'Purple');
    await pressControl('radio', 'Moon');
    const fields = [
      ['Nickname (optional)', 'nickname', 'Night syrup'],
      ['Strength', 'strength', '24 mg/mL'],
      ['Dosage form', 'form', 'Syrup'],
      ['Amount', 'defaultAmount', 2.5],
      ['Minimum interval, hours', 'minIntervalHours', 4],
      ['Daily maximum, mL', 'dailyMax', 20],
      ['Most per dose, mL', 'maxDoseAmount', 5],
      [/^Doses per 24 hours/, 'maxDosesPer24Hours', 3],
      [/^Days per 30/, 'maxDaysPer30Days', 9],
      ['In stock, mL', 'stock', 100],
      ['Refill alert at, mL', 'refillThreshold', 15],
      ['Notes', 'notes', 'Shake first'],
    ];
    for (const [label, , value] of fields) {
      await enterText(label, String(value));
    }

    await pressButton('Save');

    expect(listMedications(store)[0]).toMatchObject({
      ...Object.fromEntries(fields.map(([, name, value]) => [name, value])),
      clinicalName: 'Calpol',
      unit: 'mL',
      colorHex: '#7E3BC4',
      symbol: 'moon',
    });
  });

  it('drops the concept id when the picked name is edited', async () => {
    const { store } = await openAddForm('advil', /Advil$/);
    await pressButton('Edit name');
    await enterText('Clinical name', 'Nurofen');
    await enterText('Amount', '1');

    await pressButton('Save');

    expect(listMedications(store)).toMatchObject([{ clinicalName: 'Nurofen', conceptId: null }]);
  });

  it('removes the error of the default amount when the maximum is raised', async () => {
    await openAddForm('advil', /Advil$/);
    await enterText('Amount', '2');
    await enterText('Daily maximum, tablets', '1');
    await pressButton('Save');
    expect(screen.getByText('This is above your daily maximum.')).toBeOnTheScreen();

    await enterText('Daily maximum, tablets', '6');

    expect(screen.queryByText('This is above your daily maximum.')).not.toBeOnTheScreen();
  });

  it('shows a failed save and keeps the input', async () => {
    const { services } = await openAddForm('advil', /Advil$/);
    await enterText('Amount', '2');
    services.storage.failWhen(() => true);

    await pressButton('Save');

    expect(screen.getByText(/Couldn’t save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2');
  });
});

describe('editing', () => {
  it('keeps the stock deduction of a dose that is logged while the form is open', async () => {
    const medication = buildMedication({ stock: 20 });
    const { store } = await openEditForm({ medications: [medication] });
    await act(() => store.getState().logDose({ medicationId: medication.id, source: 'watch' }));
    await enterText('Nickname (optional)', 'Back');

    await pressButton('Save');

    expect(listMedications(store)).toMatchObject([{ nickname: 'Back', stock: 18 }]);
  });

  it('clears the amounts for another unit, and brings them back for the stored unit', async () => {
    await openEditForm({ medications: [buildMedication({ stock: 20 })] });

    await pickUnit('mg');
    expect(screen.getByLabelText('In stock, mg')).toHaveDisplayValue('');

    await pickUnit('tablets');
    expect(screen.getByLabelText('In stock, tablets')).toHaveDisplayValue('20');
  });

  it('takes a product from search and keeps the other edits', async () => {
    const { store } = await openEditForm({ medications: [buildMedication({ clinicalName: 'ibu' })] });
    await enterText('Amount', '1');
    await pressButton('Search for the product');
    await enterText('Search by name or brand', 'ibup');
    await pressButton('ibuprofen 200 MG, Oral Tablet');

    await pressButton('Save');

    expect(listMedications(store)).toMatchObject([{ conceptId: '310965', strength: '200 mg', defaultAmount: 1 }]);
  });

  it('shows no complex limit to someone with one simple medication', async () => {
    await openEditForm({ medications: [buildMedication({ dailyMax: 6 })] });

    expect(screen.queryByText(/Shared|Most per dose/)).not.toBeOnTheScreen();
  });

  it('asks before leaving with an unsaved change', async () => {
    await openEditForm({ medications: [buildMedication()] });
    await pressControl('radio', 'Pink');

    await pressButton('Back');

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it('archives and restores', async () => {
    const { store } = await openEditForm({ medications: [buildMedication()] });

    await pressButton(/^Archive,/);
    expect(listMedications(store)).toMatchObject([{ archived: true }]);

    for (const name of [/^Archived/, /^Ibuprofen/, 'Edit', /^Restore,/]) {
      await pressButton(name);
    }
    expect(screen.getByRole('button', { name: 'Log Ibuprofen' })).toBeOnTheScreen();
  });
});

describe('a member of a shared limit', () => {
  it('is deleted after a warning about the shared total, and the list is shown', async () => {
    const { store } = await openEditForm(buildSharedLimit().collections);
    await enterText('Strength', '325 mg');

    await pressButton('Delete medication');
    expect(screen.getByText(/1000 mg in the last 24 hours/)).toBeOnTheScreen();

    await pressButton('Delete');
    expect(listMedications(store)).toMatchObject([{ nickname: 'Regular' }]);
    expect(screen.getByRole('button', { name: 'Log Regular' })).toBeOnTheScreen();
  });

  it.each([
    ['It’s a new product', [325, 500, 650]],
    ['It corrects a mistake', [325, 650]],
  ])('after a new strength and the answer "%s" has the amounts per unit %j', async (answer, expectedAmounts) => {
    const { store } = await openEditForm(buildSharedLimit().collections);
    await enterText('Strength', '650 mg');
    await enterText('Acetaminophen, mg per tablet', '650');
    await pressButton('Save');

    await pressButton(answer);

    expect(store.getState().data.limitGroups[0].members.map((member) => member.amountPerUnit)).toEqual(expectedAmounts);
    expect(screen.getByRole('button', { name: 'Log Regular' })).toBeOnTheScreen();
  });
});
