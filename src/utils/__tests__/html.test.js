import { html } from 'utils/html';

it('escapes a text value', () => {
  const text = `<b>"A" & 'B'`;

  expect(html`<p>${text}</p>`.source).toBe('<p>&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;</p>');
});

it('escapes the values of nested templates once', () => {
  const items = ['<', '>'].map((text) => html`<i>${text}</i>`);

  expect(html`<p>${items}</p>`.source).toBe('<p><i>&lt;</i><i>&gt;</i></p>');
});

it('leaves out null and false, but not 0', () => {
  expect(html`<p>${null}${false}${0}</p>`.source).toBe('<p>0</p>');
});
