import { createContext, use } from "react";

import type { User } from "../api";

export const UserContext = createContext<User | null>(null);

/** The signed-in user, for the screens that exist only during a session. */
export function useUser(): User {
  const user = use(UserContext);
  if (user === null) {
    throw new Error("useUser was called outside a session");
  }
  return user;
}
