import { resetTestEnvironment } from './testEnvironment';

beforeEach(resetTestEnvironment);
