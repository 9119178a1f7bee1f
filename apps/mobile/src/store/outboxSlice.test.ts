import { attemptEnded, attemptStarted, outboxSlice, uploadProgressed } from "./outboxSlice";

test.each([
  uploadProgressed({ attemptId: "earlier", uploadedPercent: 50 }),
  attemptEnded({ attemptId: "earlier", failureCode: "timeout" }),
])("$type of an earlier session's attempt leaves the running one unchanged", (action) => {
  const state = outboxSlice.reducer(undefined, attemptStarted({ attemptId: "running", saleId: "sale-id" }));

  expect(outboxSlice.reducer(state, action)).toEqual(state);
});
