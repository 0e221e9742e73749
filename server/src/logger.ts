import type { Request, RequestHandler, Response } from 'express';
import { pino, type DestinationStream, type Logger } from 'pino';
import { pinoHttp } from 'pino-http';

type LoggedError = Error & { code?: string; responseCode?: number };

// Omits the message: PostgreSQL and SMTP errors quote email addresses and record content.
function serializeError(error: LoggedError): object {
  return {
    type: error.constructor.name,
    code: error.code,
    responseCode: error.responseCode,
    stack: error.stack?.replace(error.message, '').match(/(?<=^ {4})at .+/gm),
  };
}

export function createLogger(destination?: DestinationStream): Logger {
  return pino({ serializers: { err: serializeError } }, destination);
}

/** Logs the matched route instead of the URL, and no header or client address. */
export function createRequestLogger(logger: Logger): RequestHandler {
  return pinoHttp<Request, Response>({
    logger,
    wrapSerializers: false,
    customLogLevel: (_request, response) => (response.statusCode >= 500 ? 'error' : 'info'),
    serializers: {
      err: serializeError,
      req: (request: Request) => ({ method: request.method }),
      res: (response: Response) => ({
        route: (response.req.route as { path: string } | undefined)?.path,
        statusCode: response.statusCode,
      }),
    },
  });
}
