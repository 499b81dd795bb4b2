import { createContext, useContext } from "react";

/** A context for a service that lives outside React, and the hook that reads it. */
export function createServiceContext<Service>(name: string) {
  const Context = createContext<Service | null>(null);

  function useService(): Service {
    const service = useContext(Context);
    if (!service) {
      throw new Error(`No ${name} was provided.`);
    }
    return service;
  }

  return [Context, useService] as const;
}
