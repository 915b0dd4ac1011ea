import { weakMapMemoize } from '@reduxjs/toolkit';

import type { AppContext } from '@data/context';
import { ImportBatch } from '@data/import/ImportBatch';

import { useAppContext } from './useAppContext';

const getImportBatch = weakMapMemoize((context: AppContext) => new ImportBatch(context));

/** The store's one batch, which the picker and "Open with" both add to. */
export function useImportBatch(): ImportBatch {
  return getImportBatch(useAppContext());
}
