import { generateNotebook } from '../../../tests/support/generated-notebook';
import { assess } from '../rules/assess';
import { readValveNote } from '../rules/wording/read-valve-note';
import { findingsOf } from './derived';
import { notebookOpened } from './disk-slice';
import { changeHeater } from './editor-actions';
import { orderRows } from './row-order';
import { createStore } from './store';

jest.mock('../rules/assess', () => {
  const actual = jest.requireActual('../rules/assess');
  return { ...actual, assess: jest.fn(actual.assess) };
});

jest.mock('../rules/wording/read-valve-note', () => ({
  readValveNote: jest.fn(jest.requireActual('../rules/wording/read-valve-note').readValveNote),
}));

test.each([
  ['re-assesses', assess, (heaters) => orderRows(heaters, 'score', 'all')],
  ['re-reads', readValveNote, (heaters) => heaters.map((heater) => findingsOf(heater))],
])('one edit among 500 rows %s exactly one', (_, work, derive) => {
  const notebook = generateNotebook(500);
  const store = createStore({ now: () => new Date() });
  store.dispatch(notebookOpened({ notebook, recovery: null }));
  derive(store.getState().notebook.heaters);
  expect(work).toHaveBeenCalledTimes(500);
  store.dispatch(changeHeater(notebook.heaters[250].id, { locationNote: 'Moved' }));
  derive(store.getState().notebook.heaters);
  expect(work).toHaveBeenCalledTimes(501);
});
