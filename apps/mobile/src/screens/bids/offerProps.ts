import type { ReactNode } from "react";

import type { BidOffer, Quota } from "../../api";

/** The props of each state of the bid screen. */
export interface OfferProps {
  quota: Quota;
  offer: BidOffer;
  /** The first cards of the scrolling content. */
  header: ReactNode;
}
