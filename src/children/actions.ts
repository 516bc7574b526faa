import { childTable } from '../storage/children';
import type { Transaction } from '../storage/store';
import { newId } from '../utils/ids';
import type { ChildDetails } from './childForm';

export const addChild = (tx: Transaction, details: ChildDetails): string => {
  const id = newId(tx.now);
  childTable.insert(tx, { id, ...details, createdAt: tx.now, updatedAt: tx.now });
  return id;
};

export const editChild = (tx: Transaction, childId: string, details: ChildDetails): void =>
  childTable.update(tx, childId, { ...details, updatedAt: tx.now });

/** Foreign keys take the child's doses, reminders and skips along, so this cannot be undone. */
export const removeChild = childTable.remove;
