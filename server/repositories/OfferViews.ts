import { and, desc, eq, inArray, isNotNull, isNull, ne, not, or, type SQL, sql } from 'drizzle-orm';
import type { Person } from '@outgrown/rules/api/common';
import type { PairCard } from '@outgrown/rules/api/listings';
import { SIDES, type Side } from '@outgrown/rules/states';
import type { Database, Sql } from '../database/Database';
import { prepared, type Slots } from '../database/prepared';
import { keyset } from '../database/keyset';
import { users } from '../database/schema/accounts';
import { listings } from '../database/schema/listings';
import { offers } from '../database/schema/offers';
import type { PageRequest } from '../utils/paging';
import { cardColumns } from './cardColumns';
import type { StoredOffer } from './OfferRepository';
import { personColumns } from './personColumns';

export interface OfferView {
  offer: StoredOffer;
  pair: Omit<PairCard, 'created_at'> & { created_at: Date };
  other_person: Person;
  rival_count: number;
}

export interface OfferFilter {
  box?: 'sent' | 'received' | undefined;
  role?: 'buying' | 'selling' | undefined;
  listing_id?: string | undefined;
  latest?: boolean | undefined;
}

/** The parts of a person's list, in order. */
export const LIST_PARTS = ['mine', 'theirs', 'ended'] as const;
export type ListPart = (typeof LIST_PARTS)[number];

const open = isNotNull(offers.due_at);
const PARTY = { buyer: offers.buyer_id, seller: offers.seller_id };
const involves = (userId: SQL | string): SQL | undefined => or(eq(offers.buyer_id, userId), eq(offers.seller_id, userId));

function inPart(part: ListPart, side: Side): SQL | undefined {
  const sellersTurn = sql`(${offers.status} = 'pending' and ${offers.from_role} = 'buyer')`;
  if (part === 'ended') return isNull(offers.due_at);
  return and(open, (part === 'mine') === (side === 'seller') ? sellersTurn : not(sellersTurn));
}

function selectViews(db: Sql, viewerId: SQL | string) {
  const selling = eq(offers.seller_id, viewerId);
  const rivals = sql`select count(*) from offers r
      where r.listing_id = ${offers.listing_id} and r.due_at is not null and r.status = 'pending' and r.buyer_id <> ${offers.buyer_id}`;
  return db
    .select({
      offer: offers,
      pair: cardColumns,
      other_person: personColumns(users),
      rival_count: sql<number>`case when ${selling} then (${rivals}) else 0 end`,
    })
    .from(offers)
    .innerJoin(listings, eq(listings.id, offers.listing_id))
    .innerJoin(users, eq(users.id, sql`case when ${selling} then ${offers.buyer_id} else ${offers.seller_id} end`));
}

const findView = prepared((db, { id, viewerId }: Slots<{ id: string; viewerId: string }>) =>
  selectViews(db, viewerId).where(and(eq(offers.id, id), involves(viewerId)))
);

/** Offers joined with all that a screen shows of them. */
export class OfferViews {
  constructor(private readonly database: Database) {}

  async one(id: string, viewerId: string): Promise<OfferView | undefined> {
    const [view] = await findView(this.database, { id, viewerId });
    return view;
  }

  /** Each side is read from its own index, so a page costs the same however many offers the viewer has had. */
  part(viewerId: string, part: ListPart, { box, role, listing_id, latest }: OfferFilter, page: PageRequest): Promise<OfferView[]> {
    const { after, order, limit } = keyset(offers.created_at, offers.id, page);
    const sides = SIDES.filter(side => !role || (role === 'buying') === (side === 'buyer'));
    const ids = sides.map(side => {
      const wanted = and(
        eq(PARTY[side], viewerId),
        inPart(part, side),
        box && (box === 'sent' ? eq : ne)(offers.from_role, side),
        listing_id ? eq(offers.listing_id, listing_id) : undefined,
        latest ? ne(offers.status, 'countered') : undefined,
        after
      );
      return sql`(select ${offers.id} from ${offers} where ${wanted} order by ${sql.join(order, sql`, `)} limit ${limit})`;
    });
    return selectViews(this.database.sql, viewerId)
      .where(inArray(offers.id, sql`(${sql.join(ids, sql` union all `)})`))
      .orderBy(...order)
      .limit(limit);
  }

  history({ listing_id, buyer_id, negotiation_id }: StoredOffer): Promise<StoredOffer[]> {
    return this.database.sql
      .select()
      .from(offers)
      .where(and(eq(offers.listing_id, listing_id), eq(offers.buyer_id, buyer_id), eq(offers.negotiation_id, negotiation_id)))
      .orderBy(offers.step);
  }

  async rivals({ listing_id, buyer_id }: StoredOffer, limit: number): Promise<(StoredOffer & { buyer: Person })[]> {
    const rows = await this.database.sql
      .select({ offer: offers, buyer: personColumns(users) })
      .from(offers)
      .innerJoin(users, eq(users.id, offers.buyer_id))
      .where(and(eq(offers.listing_id, listing_id), open, eq(offers.status, 'pending'), ne(offers.buyer_id, buyer_id)))
      .orderBy(desc(offers.amount_cents), offers.created_at, offers.id)
      .limit(limit);
    return rows.map(({ offer, buyer }) => ({ ...offer, buyer }));
  }

  /** The viewer's open offers, counted by all that decides whose turn it is. */
  tally(viewerId: string): Promise<(Pick<StoredOffer, 'status' | 'from_role'> & { buying: boolean; count: number })[]> {
    return this.database.sql
      .select({
        buying: sql<boolean>`${offers.buyer_id} = ${viewerId}`,
        status: offers.status,
        from_role: offers.from_role,
        count: sql<number>`count(*)`,
      })
      .from(offers)
      .where(and(involves(viewerId), open))
      .groupBy(sql`1, 2, 3`);
  }
}
