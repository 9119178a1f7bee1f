import type { ReactNode } from "react";

import type { PagedQueryResult } from "../../api/queryResult";
import { Button } from "../../components/Button";
import { ErrorNotice } from "../../components/states/ErrorNotice";

/** For a list inside a form, where loading on scroll would keep the rest of the form out of reach. */
export function NextPageButton({ label, query }: { label: string; query: PagedQueryResult<unknown> }): ReactNode {
  return (
    query.hasNextPage && (
      <>
        {!query.isFetching && <ErrorNotice error={query.error} />}
        <Button
          label={label}
          variant="text"
          size="small"
          isLoading={query.isFetchingNextPage}
          onPress={() => void query.fetchNextPage()}
        />
      </>
    )
  );
}
