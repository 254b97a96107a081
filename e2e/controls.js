// Acts on the page through accessible roles and names. A name is a RegExp, or a string that matches as a substring.

function pressControl(page, role, name, clickOptions) {
  return page.getByRole(role, { name }).click(clickOptions);
}

export function pressButton(page, name, clickOptions) {
  return pressControl(page, 'button', name, clickOptions);
}

export function chooseOption(page, name) {
  return pressControl(page, 'radio', name);
}

export function openTab(page, name) {
  return pressControl(page, 'tab', name);
}

export function fillField(page, name, text) {
  return page.getByRole('textbox', { name }).fill(text);
}
