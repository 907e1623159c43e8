/** The same challenge, with a code that is surely not its own. */
export const wrongProof = <Proof extends { code: string }>(proof: Proof) => ({
  ...proof,
  code: proof.code === '000000' ? '111111' : '000000',
});
