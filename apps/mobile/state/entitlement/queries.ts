import { queries } from "../queries";
import { loadOffers, type Offer } from "./thunks";

export const { useOffersQuery } = queries.injectEndpoints({
  endpoints: (build) => ({
    offers: build.query<Offer[], number | null>({ query: loadOffers }),
  }),
});
