import loadSqlite from '@sqlite.org/sqlite-wasm';
import { browserDriver } from './browserSqlite';
import { showPreview } from './showPreview';

loadSqlite().then(sqlite => showPreview(() => browserDriver(new sqlite.oo1.JsStorageDb('local'))));
