import { createContext, useContext, useState } from 'react';

import { useMountCounter } from 'hooks/useMountCounter';

const CountContext = createContext(0);
const SetCountContext = createContext(null);

export function ModalCountProvider({ children }) {
  const [modalCount, setModalCount] = useState(0);
  return (
    <SetCountContext value={setModalCount}>
      <CountContext value={modalCount}>{children}</CountContext>
    </SetCountContext>
  );
}

export function useCountAsOpenModal() {
  useMountCounter(useContext(SetCountContext));
}

/** iOS cannot present a second modal, so code that opens one without a tap waits until this is 0. */
export function useOpenModalCount() {
  return useContext(CountContext);
}
