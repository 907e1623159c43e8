const postedTo = (key: string, where: string) =>
  `(select coalesce(sum(amount_cents), 0) from entries where posting_key = ${key} and ${where})`;

export const invariants = {
  'Every application past its draft, and no other, is signed': `
    select id from applications left join signatures on subject_id = id
    where (status = 'draft') <> (subject_id is null)`,

  'Every time deposit under review, and no other application, holds its money': `
    select id from applications left join holds using (id)
    where coalesce(amount_cents, 0) <> case when product = 'timeDeposit' and status = 'underReview'
      then (params ->> 'amountCents')::bigint else 0 end`,

  'Every approved account or deposit, and no other application, has opened an account': `
    select id from applications left join deposits on application_id = id
    where (opened_account_id is not null)
        <> (status = 'approved' and product in ('currentAccount', 'timeDeposit'))
      or (application_id is not null) <> (status = 'approved' and product = 'timeDeposit')`,

  'Every deposit was funded once and, if repaid, returned with its net interest': `
    select application_id as id from deposits
    where principal_cents
        <> ${postedTo("'application:' || application_id", 'account_id = deposits.account_id')}
      or case when repaid_at is null then 0
          else principal_cents + gross_cents - withholding_cents - stamp_duty_cents end
        <> ${postedTo("'maturity:' || application_id", 'account_id = linked_account_id')}`,

  'Every approved loan, and no other, was paid out once and is scheduled in full': `
    select id from applications,
      lateral (select case when status = 'approved' then (params ->> 'amountCents')::bigint else 0 end)
        as lent (cents)
    where product = 'personalLoan' and (
      -lent.cents <> ${postedTo("'application:' || applications.id", "bank_account = 'loans'")}
      or lent.cents <> (select coalesce(sum(principal_cents), 0) from instalments where application_id = id))`,

  'Every paid instalment, and no other, was debited once': `
    select application_id as id from instalments
    where case when paid_at is null then 0 else -(principal_cents + interest_cents + fee_cents) end
      <> ${postedTo("'instalment:' || application_id || ':' || number", 'account_id = instalments.account_id')}`,
};
