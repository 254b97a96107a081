import { Children } from 'react';

import { AdaptiveCell, AdaptiveRow } from 'components/ui';

/** Fields of equal width side by side, or stacked at large text. */
export function FieldRow({ children }) {
  return (
    <AdaptiveRow align="flex-start">
      {Children.map(children, (field) => (
        <AdaptiveCell>{field}</AdaptiveCell>
      ))}
    </AdaptiveRow>
  );
}
