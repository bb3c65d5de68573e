import type { ValhallaConfig } from '@valhallajs/valhallajs';
// The service sections of `valhalla_build_config`, with memory reservations and the matrix search
// (`costmatrix.max_iterations`) sized for one city.
// The package's own getConfig() needs Python and fails on an argument that it passes.
import serviceConfig from './serviceConfig.json' with { type: 'json' };

export function createValhallaConfig(routingDirectory: string): ValhallaConfig {
  return {
    ...serviceConfig,
    // Valhalla's log lines contain coordinates.
    logging: { type: '' },
    mjolnir: {
      tile_dir: routingDirectory,
      concurrency: 2,
      // With this on and no admin database, Valhalla assumes left-hand traffic.
      data_processing: { use_admin_db: false },
    },
  };
}
