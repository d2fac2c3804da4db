import { loadSqlJs } from '../fakes/sqlJs';

beforeAll(loadSqlJs);
