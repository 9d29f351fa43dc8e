import journal from './meta/_journal.json';
import m0000 from './0000_initial_schema.sql';
import m0001 from './0001_add_discarded_rows.sql';
import m0002 from './0002_tune_list_indexes.sql';
import m0003 from './0003_add_cache_tables.sql';
import m0004 from './0004_add_cache_triggers.sql';

  export default {
    journal,
    migrations: {
      m0000,
m0001,
m0002,
m0003,
m0004
    }
  }
  