import { screen } from '@testing-library/react-native';

import { NOW } from 'test/builders';
import { openTab, pressButton, renderApp } from 'test/renderApp';

import { createDemoCollections } from '../../dev/demoData';

/** Each path is a tab, then the buttons that lead from it to a screen, a sheet or a dialog. */
const PATHS = [
  ['Medications', 'Log Ibuprofen', /change unit/],
  ['Medications', 'Log Ibuprofen', 'Save 2 tablets'],
  ['Medications', 'Add medication', 'Enter manually', 'More limits'],
  ['Medications', /^Ibuprofen\./, 'Adjust stock'],
  ['Medications', /^Ibuprofen\./, /Today, 11:00 AM/],
  ['Medications', /^Ibuprofen\./, 'Edit', /^Delete/],
  ['Medications', /^Ibuprofen\./, 'Shared limits', 'Add shared limit'],
  ['History'],
  ['Insights', 'Report for your doctor'],
  ['Reminders', 'Add reminder'],
  ['Settings', /^Font/],
  ['Settings', /^Backups/],
  ['Settings', 'Voice and watch'],
  ['Settings', 'Tip jar'],
  ['Settings', 'Technical logs'],
  ['Settings', 'About', /^Privacy/],
];

/** Returns { role, name } for each native view that takes a press or text, including those of screens underneath. */
function listControls() {
  return screen.root
    .findAll(({ type, props }) => typeof type === 'string' && (type === 'TextInput' || Boolean(props.onClick)))
    .filter(({ props }) => props.focusable !== false)
    .map(({ type, props }) => ({
      role: type === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole),
      name: props['aria-label'] ?? props.accessibilityLabel,
    }));
}

it.each(PATHS.map((path) => [path.join(' > '), path]))(
  'gives every control a role and a name on %s',
  async (_, path) => {
    const [tabName, ...buttonNames] = path;
    await renderApp(createDemoCollections(NOW));
    await openTab(tabName);
    const controls = listControls();

    for (const buttonName of buttonNames) {
      await pressButton(buttonName);
      controls.push(...listControls());
    }

    expect(controls.length).toBeGreaterThan(5);
    expect(controls.filter(({ role, name }) => !role || !name)).toEqual([]);
  },
);
