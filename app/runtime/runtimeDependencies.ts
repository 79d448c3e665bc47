import type { AppServices } from '../services/AppServices';
import type { Database } from '../storage/database';
import type { AppStores } from '../stores/appStores';

export interface RuntimeDependencies {
  services: AppServices;
  database: Database;
  stores: AppStores;
}
