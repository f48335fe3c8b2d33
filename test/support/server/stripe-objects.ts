import type Stripe from 'stripe';

/** Any part of `Value`. The type checker rejects a field or a value that the SDK does not declare. */
export type Subset<Value> = Value extends string | number | boolean | null | undefined
  ? Value
  : { [Key in keyof Value]?: Subset<Value[Key]> };

type StoredObject<Resource, Key extends keyof Resource> = Pick<Resource, Key> & Subset<Resource>;
type CustomerField = { customer: string };

export type Price = StoredObject<Stripe.Price, 'id' | 'object' | 'unit_amount'>;
export type Charge = StoredObject<
  Stripe.Charge,
  'id' | 'object' | 'status' | 'payment_intent' | 'refunded' | 'disputed'
> &
  CustomerField;
export type Invoice = StoredObject<Stripe.Invoice, 'id' | 'object' | 'status' | 'billing_reason'> &
  CustomerField;
export type Subscription = StoredObject<
  Stripe.Subscription,
  | 'id'
  | 'object'
  | 'status'
  | 'metadata'
  | 'cancel_at'
  | 'cancel_at_period_end'
  | 'default_payment_method'
> &
  CustomerField;

type StripeObject =
  | Price
  | Charge
  | Invoice
  | Subscription
  | StoredObject<Stripe.Customer, 'id' | 'object'>
  | StoredObject<Stripe.Dispute, 'id' | 'object' | 'charge' | 'status'>
  | StoredObject<Stripe.InvoicePayment, 'id' | 'object' | 'invoice' | 'payment'>
  | (StoredObject<Stripe.Checkout.Session, 'id' | 'object' | 'status'> & CustomerField);

type ObjectName = StripeObject['object'];
type NamedObject<Name extends ObjectName> = Extract<StripeObject, { object: Name }>;

export type StripeObjects = ReturnType<typeof createStripeObjects>;

/** The objects of one Stripe account, which starts with prices for 1, 6 and 12 months. */
export function createStripeObjects() {
  const objects: StripeObject[] = [1, 6, 12].map((monthCount): Price => ({
    id: `price_${monthCount}`,
    object: 'price',
    currency: 'eur',
    unit_amount: 250 * monthCount,
    recurring: { interval: 'month', interval_count: monthCount },
  }));

  /** Newest first, as in Stripe's lists. A filter that is `undefined` matches every object. */
  function list<Name extends ObjectName>(object: Name, filter: Record<string, unknown> = {}) {
    return objects.filter((candidate): candidate is NamedObject<Name> =>
      Object.entries({ object, ...filter }).every(
        ([key, value]) => value === undefined || Reflect.get(candidate, key) === value,
      ),
    );
  }

  return {
    list,
    /** Throws the error that Stripe answers with, which names the request's parameter `param`. */
    get<Name extends ObjectName>(object: Name, id: unknown, param = 'id') {
      const [match] = list(object, { id: String(id) });
      if (match) return match;
      const details = { statusCode: param === 'id' ? 404 : 400, code: 'resource_missing', param };
      throw Object.assign(new Error(`No such ${object}: '${String(id)}'`), details);
    },
    create<Name extends ObjectName>(
      object: Name,
      fields: Omit<NamedObject<Name>, 'id' | 'object'>,
    ) {
      const created = { id: `${object}_${objects.length}`, object, ...fields } as NamedObject<Name>;
      objects.unshift(created);
      return created;
    },
  };
}
