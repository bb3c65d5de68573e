import type { FareRule } from '@pertinho/shared';
import { NotFoundError } from '../../errors/appErrors';
import type { Database } from '../pool';

const FARE_RULE_COLUMNS = `
  city_id AS "cityId", category, base_cents AS "baseCents", per_km_cents AS "perKmCents",
  per_min_cents AS "perMinCents", minimum_cents AS "minimumCents",
  search_radius_km AS "searchRadiusKm", active`;

/** Returns the city's rules, active or not, in the order of the categories. */
export async function listFareRules(database: Database, cityId: string): Promise<FareRule[]> {
  const { rows } = await database.query<FareRule>(
    `SELECT ${FARE_RULE_COLUMNS} FROM fare_rules WHERE city_id = $1 ORDER BY category`,
    [cityId],
  );
  return rows;
}

/** Creates or replaces the rule of a city and category. Throws NotFoundError for an unknown city. */
export async function saveFareRule(database: Database, rule: FareRule): Promise<FareRule> {
  const { rows } = await database.query<FareRule>(
    `INSERT INTO fare_rules (city_id, category, base_cents, per_km_cents, per_min_cents,
       minimum_cents, search_radius_km, active)
     SELECT id, $2, $3, $4, $5, $6, $7, $8 FROM cities WHERE id = $1
     ON CONFLICT (city_id, category) DO UPDATE SET base_cents = $3, per_km_cents = $4,
       per_min_cents = $5, minimum_cents = $6, search_radius_km = $7, active = $8
     RETURNING ${FARE_RULE_COLUMNS}`,
    [
      rule.cityId,
      rule.category,
      rule.baseCents,
      rule.perKmCents,
      rule.perMinCents,
      rule.minimumCents,
      rule.searchRadiusKm,
      rule.active,
    ],
  );
  if (!rows[0]) throw new NotFoundError();
  return rows[0];
}
