import type { ReactNode } from "react";

import { BrandHeader } from "../layout/BrandHeader";
import { HeaderSkeleton, Skeleton } from "../states/Skeleton";

export function StatementSkeleton({ headerContent }: { headerContent?: ReactNode }): ReactNode {
  return (
    <>
      <BrandHeader>
        {headerContent}
        <HeaderSkeleton />
      </BrandHeader>
      <Skeleton heights={[172, 172, 172]} />
    </>
  );
}
