/** The account that is merged and deleted, and the one that receives everything. Both are locked. */
export interface AccountPair {
  sourceId: string;
  targetId: string;
}
