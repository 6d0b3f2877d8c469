import { Router } from 'express';
import type { Demo } from '../preview/demo.types';
import { heldMail } from '../preview/server/heldMail';
import type { RadioLink } from '../preview/server/radioLink';

/** What the panel asks of the demo's server. */
export const demoEndpoints = (demo: Demo, link: RadioLink) =>
  Router()
    .get('/demo', (_request, response) => response.json(demo))
    .get('/demo/mail', (_request, response, fail) =>
      heldMail().then(mail => response.json(mail), fail),
    )
    .put('/demo/online/:online', ({ params }, response) => {
      link.setConnected(params.online === 'true');
      response.end();
    });
