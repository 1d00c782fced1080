import { generateNotebook } from '../../../tests/support/generated-notebook';
import { assess } from '../rules/assess';
import { notebookOpened } from './disk-slice';
import { changeHeater } from './editor-actions';
import { orderRows } from './row-order';
import { createStore } from './store';

jest.mock('../rules/assess', () => {
  const actual = jest.requireActual('../rules/assess');
  return { ...actual, assess: jest.fn(actual.assess) };
});

test('one edit among 500 rows re-assesses exactly one', () => {
  const notebook = generateNotebook(500);
  const store = createStore({ now: () => new Date() });
  const list = () => orderRows(store.getState().notebook.heaters, 'score', 'all');
  store.dispatch(notebookOpened({ notebook, recovery: null }));
  list();
  expect(assess).toHaveBeenCalledTimes(500);
  store.dispatch(changeHeater(notebook.heaters[250].id, { locationNote: 'Moved' }));
  list();
  expect(assess).toHaveBeenCalledTimes(501);
});
