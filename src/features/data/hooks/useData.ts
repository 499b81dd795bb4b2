import { createServiceContext } from "../../../core/serviceContext";
import type { DataService } from "../services/dataService";

export const [DataContext, useData] =
  createServiceContext<DataService>("data service");
