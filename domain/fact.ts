/** One labelled line of a summary, a receipt or a contract. */
export interface Fact {
  label: string;
  value: string;
  strong?: boolean;
}
