import { describe, expect, it } from 'vitest';
import { connectSocket } from '../../test/apiClient';
import { buildCommand } from '../../test/rideActions';
import { createRide } from '../../test/rideFactories';
import { createLiveRide, createNextSample, flushEvents } from '../../test/streamFactories';
import { startTestServer } from '../../test/testServer';
import { createDriver, createOperator, createPassenger } from '../../test/userFactories';

describe("a ride's room", () => {
  it('takes in parties who were connected before the ride began', async () => {
    const server = await startTestServer();
    const [passenger, driver] = [await createPassenger(server), await createDriver(server)];
    const passengerSocket = await connectSocket(passenger);
    const driverSocket = await connectSocket(driver);
    const { ride } = await createRide(server, 'accepted', { passenger, driver });

    await server.context.tracking.publishRideChange(ride.id);

    expect(await passengerSocket.waitForEvent('ride:route')).toMatchObject({ rideId: ride.id });
    expect(await driverSocket.waitForEvent('ride:route')).toMatchObject({ rideId: ride.id });
  });

  it('refuses a stranger and sends that stranger nothing', async () => {
    const server = await startTestServer();
    const { ride, driverSocket } = await createLiveRide(server, 'accepted');
    const strangerSocket = await connectSocket(await createPassenger(server));

    const acknowledgement = await strangerSocket.sendEvent('ride:join', { rideId: ride.id });
    await driverSocket.sendEvent('driver:location', createNextSample(server, -550));
    await flushEvents(strangerSocket);

    expect(acknowledgement).toMatchObject({ error: { code: 'NOT_FOUND' } });
    expect(strangerSocket.listEvents('driver:location')).toEqual([]);
  });

  it("does not show the driver's position to the passenger of a finished ride", async () => {
    const server = await startTestServer();
    const { ride, passengerSocket, driverSocket } = await createLiveRide(server, 'in_progress');
    await driverSocket.sendEvent('ride:command', buildCommand(server, ride, { type: 'finish' }));
    await passengerSocket.sendEvent('ride:join', { rideId: ride.id });

    await driverSocket.sendEvent('driver:location', createNextSample(server, -550));
    await flushEvents(passengerSocket);

    expect(passengerSocket.listEvents('driver:location')).toEqual([]);
  });

  it('sends each status once, including the payment after completion', async () => {
    const server = await startTestServer();
    const { ride, passengerSocket, driverSocket } = await createLiveRide(server, 'in_progress');

    await driverSocket.sendEvent('ride:command', buildCommand(server, ride, { type: 'finish' }));
    await driverSocket.sendEvent(
      'ride:command',
      buildCommand(server, ride, { type: 'confirmPayment', collectedFareCents: 910 }),
    );
    await flushEvents(passengerSocket);

    const expectedEvents = [
      { ride: { status: 'completed', paymentConfirmed: false } },
      { ride: { status: 'completed', paymentConfirmed: true } },
    ];
    expect(passengerSocket.listEvents('ride:status')).toMatchObject(expectedEvents);
    expect(driverSocket.listEvents('ride:status')).toMatchObject(expectedEvents);
  });
});

describe('an operator', () => {
  it('hears only the last ride joined', async () => {
    const server = await startTestServer();
    const first = await createLiveRide(server, 'accepted');
    const second = await createLiveRide(server, 'accepted');
    const socket = await connectSocket(await createOperator(server));
    await socket.sendEvent('ride:join', { rideId: first.ride.id });
    await socket.sendEvent('ride:join', { rideId: second.ride.id });

    await first.driverSocket.sendEvent('driver:location', createNextSample(server, -550));
    await second.driverSocket.sendEvent('driver:location', createNextSample(server, -500));
    await flushEvents(socket);

    expect(socket.listEvents('driver:location')).toMatchObject([{ ts: server.clock.getNowMs() }]);
  });

  it('hears nothing of a ride after leaving it', async () => {
    const server = await startTestServer();
    const { ride, driverSocket } = await createLiveRide(server, 'accepted');
    const socket = await connectSocket(await createOperator(server));
    await socket.sendEvent('ride:join', { rideId: ride.id });

    await socket.sendEvent('ride:leave', { rideId: ride.id });
    await driverSocket.sendEvent('driver:location', createNextSample(server, -550));
    await flushEvents(socket);

    expect(socket.listEvents('driver:location')).toEqual([]);
  });
});
