import { FINAL_STATUSES } from '@outgrown/rules/orders';

const FINAL = `(${FINAL_STATUSES.map(status => `'${status}'`).join()})`;

/** All that was paid or tried: the attempt, under its order's amounts and state if it has one. */
const PURCHASES = `(
  select id, case when o.id is null then 'Payment attempt ' else 'Order ' end || id as name, o.seller_id, o.payment_ref,
    coalesce(o.buyer_id, a.buyer_id) as buyer_id, coalesce(o.status, 'attempt ' || a.status) as state, a.check_at,
    coalesce(o.charged_cents, a.charged_cents) as card, coalesce(o.credit_used_cents, a.credit_used_cents) as credit
  from orders o full join payment_attempts a using (id))`;

/** What each purchase owes through the provider. Worked out here again, so that the audit does not lean on the code that it checks. */
const OWING = `(
  select id, name, payment_ref, case when state = 'completed' then 'payout' else 'refund' end as kind,
    case when state = 'completed' then seller_id else buyer_id end as user_id,
    case when state = 'completed' then card + credit else card end as cents
  from ${PURCHASES} p where state = 'completed' or (state in ('refunded', 'cancelled', 'attempt refunded') and card > 0))`;

/** What each purchase should have left in each account of the ledger. */
const EXPECTED_SUMS = `(
  select p.id as subject_id, x.account, x.user_id, x.cents from ${PURCHASES} p,
    lateral (values
      ('provider', null, case when state in ('attempt live', 'attempt declined', 'attempt abandoned') then 0 else -card end),
      ('held', null, case when state = 'attempt live' then credit when state like 'attempt %' or state in ${FINAL} then 0 else card + credit end),
      ('credit', buyer_id, case when state = 'credited' then card
        when state in ('refunded', 'cancelled', 'attempt declined', 'attempt abandoned', 'attempt refunded') then 0 else -credit end)
    ) x (account, user_id, cents)
  union all
  select w.id, case when t.status = 'sent' then 'provider' else 'owed' end, case when t.status = 'sent' then null else w.user_id end, w.cents
  from ${OWING} w left join transfers t on t.order_id = w.id)`;

/** Each query gives one sentence for each record that breaks its rule. */
export const AUDIT_CHECKS = {
  one_order_a_pair: `
    select 'Orders ' || string_agg(id::text, ', ') || ' are for the same pair ' || listing_id
    from orders group by listing_id having count(*) > 1`,

  sold_means_ordered: `
    select coalesce('Order ' || o.id || ' is ' || o.status || ' but', 'There is no order but') || ' pair ' || l.id || ' is ' || l.status
    from listings l left join orders o on o.listing_id = l.id
    where case when o.id is null then l.status = 'sold'
      else l.status <> case when o.status in ('refunded', 'cancelled') then 'removed' else 'sold' end end`,

  one_holder: `
    select 'Pair ' || l.id || ' is ' || l.status || ', which does not agree with the offers and payments that hold it'
    from listings l left join (
      select listing_id, count(distinct buyer_id) as holders, min(buyer_id::text) as holder, bool_or(paying) as paying from (
        select listing_id, buyer_id, false as paying from offers where status = 'accepted' and order_id is null
        union all select listing_id, buyer_id, true from payment_attempts where status = 'live'
      ) holds group by listing_id
    ) h on h.listing_id = l.id
    where coalesce(h.holders, 0) <> (l.status = 'reserved')::int or h.holder is distinct from l.reserved_by::text
      or coalesce(h.paying, false) <> l.paying`,

  offers_follow_the_pair: `
    select 'Offer ' || f.id || ' is pending on pair ' || l.id || ', which is ' || l.status
    from offers f join listings l on l.id = f.listing_id where f.status = 'pending' and l.status <> 'active' and not l.paying
    union all
    select 'Order ' || f.order_id || ' does not match offer ' || f.id || ', which it paid'
    from offers f left join orders o on o.id = f.order_id
    where f.order_id is not null and (o.listing_id, o.buyer_id, o.item_cents) is distinct from (f.listing_id, f.buyer_id, f.amount_cents)`,

  order_adds_up: `
    select 'Order ' || id || ': the charge and the credit do not add up to the item and the shipping' from orders
    where charged_cents + credit_used_cents <> item_cents + shipping_cents or least(charged_cents, credit_used_cents) < 0`,

  order_has_attempt: `
    select 'Order ' || id || ' does not match a paid attempt' from orders o full join payment_attempts a using (id)
    where (o.id is not null or a.status = 'paid') and ('paid', o.listing_id, o.buyer_id, o.item_cents, o.shipping_cents, o.charged_cents)
      is distinct from (a.status, a.listing_id, a.buyer_id, a.item_cents, a.shipping_cents, a.charged_cents)`,

  entries_balance: `
    select 'The ledger entry "' || entry || '" of ' || subject_id || ' sums to ' || sum(amount_cents) || ' cents, not zero'
    from ledger_lines group by subject_id, entry having sum(amount_cents) <> 0`,

  credit_equals_ledger: `
    select 'Account ' || u.id || ' has ' || u.credit_cents || ' cents of credit and its ledger sum is ' || coalesce(l.cents, 0)
    from users u left join (select user_id, sum(amount_cents) as cents from ledger_lines where account = 'credit' group by user_id) l
      on l.user_id = u.id
    where u.credit_cents <> coalesce(l.cents, 0) or u.credit_cents < 0`,

  // So a final order has settled once and in full, and nothing is left over for the platform.
  ledger_follows_state: `
    select coalesce(p.name || ' (' || p.state || ')', 'Unknown purchase ' || subject_id) || ': the ledger account "' || account || '" is off by ' || cents || ' cents'
    from (
      select subject_id, account, sum(cents) as cents from (
        select subject_id, account, user_id, amount_cents as cents from ledger_lines where entry <> 'forfeit'
        union all select subject_id, account, user_id, -cents from ${EXPECTED_SUMS} e
      ) differences group by subject_id, account, user_id having sum(cents) <> 0
    ) d left join ${PURCHASES} p on p.id = d.subject_id`,

  transfers_follow_state: `
    select coalesce(w.name, 'Order ' || t.order_id) || ': its refund or payout is missing, wrong or not due'
    from ${OWING} w full join transfers t on t.order_id = w.id
    where (w.kind, w.user_id, w.cents) is distinct from (t.kind, t.user_id, t.amount_cents)
      or (t.kind = 'refund' and t.payment_ref <> coalesce(w.payment_ref, t.payment_ref))`,

  // An abandoned attempt that is still watched will have its charge refunded at its next check.
  charges_accounted_for: `
    select coalesce(p.name, 'Attempt ' || c.attempt_id) || ' does not agree with the provider''s record of its charge'
    from ${PURCHASES} p full join (select * from provider_charges where status = 'approved') c on c.attempt_id = p.id
      left join transfers t on t.order_id = p.id and t.kind = 'refund'
    where (case when p.state = 'attempt live' or (p.state = 'attempt abandoned' and p.check_at is not null) then c.amount_cents <> p.card
        when p.state in ('attempt declined', 'attempt abandoned') then c.attempt_id is not null
        else coalesce(c.amount_cents, 0) is distinct from p.card end)
      or (c.refunded and t.order_id is null) or (not c.refunded and t.status = 'sent')`,

  payouts_accounted_for: `
    select 'Order ' || order_id || ' does not agree with the provider''s record of its payout'
    from (select * from transfers where kind = 'payout') t full join provider_payouts p using (order_id)
    where (t.status = 'sent' or p.order_id is not null) and t.amount_cents is distinct from p.amount_cents`,

  // Whatever is unfinished has a deadline, or a place in support's queue.
  nothing_is_stranded: `
    select 'Order ' || o.id || ' is ' || o.status || ', which does not agree with its deadline or its claim'
    from orders o left join claims c on c.order_id = o.id and c.status = 'open'
    where (o.status = 'claimed') <> (c.id is not null) or (o.status <> 'claimed' and o.status not in ${FINAL}) <> (o.due_at is not null)
    union all
    select 'Offer ' || id || ' is open and has no deadline' from offers
    where status in ('pending', 'accepted') and order_id is null and due_at is null
    union all
    select 'Payment attempt ' || id || ' is live and will never be checked' from payment_attempts where status = 'live' and check_at is null
    union all
    select 'Order ' || t.order_id || ': its ' || t.kind || ' is owed and will never be sent'
    from transfers t join users u on u.id = t.user_id
    where t.status = 'owed' and t.next_try_at is null and (t.kind = 'refund' or u.payout_account_id is not null)`,
};

export type AuditCheck = keyof typeof AUDIT_CHECKS;
