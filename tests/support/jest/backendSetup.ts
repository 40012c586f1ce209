import { closeTestBackends } from '../backend';

afterAll(closeTestBackends);
