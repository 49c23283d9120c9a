import {useMe} from '../../hooks/useMe';

export const totalOf = counts =>
  Object.values(counts).reduce((total, count) => total + count, 0);

export const waitingAt = (...desks) =>
  totalOf(desks.map(desk => totalOf(desk.inbox) + totalOf(desk.referred)));

/** The first {desk, tray} that has waiting items, or undefined. */
export const findWaitingTray = desks =>
  desks
    .flatMap(desk => ['inbox', 'referred'].map(tray => ({desk, tray})))
    .find(({desk, tray}) => totalOf(desk[tray]) > 0);

/** The offices that the officer runs today, their own first. Someone who is no longer an officer has none. */
export const useDesks = () => useMe().desks ?? [];

/** The desk of this office, or the officer's own once their charge of it has ended. */
export function useDesk(officeId) {
  const desks = useDesks();
  return desks.find(desk => desk.officeId === officeId) ?? desks[0];
}
