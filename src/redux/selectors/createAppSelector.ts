import { createSelectorCreator, lruMemoize } from "@reduxjs/toolkit";

/**
 * Like createSelector, but keeps only the last two results. The default keeps a result for as long as
 * its input exists, and the history holds up to 50 earlier inputs.
 */
export const createAppSelector = createSelectorCreator({
  memoize: lruMemoize,
  memoizeOptions: { maxSize: 2 },
});
