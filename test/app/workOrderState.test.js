import {
  canConvertToOrder,
  isWorkOrderOverdue,
} from '../../src/components/workOrders/workOrderState';

afterEach(() => {
  jest.useRealTimers();
});

test.each([
  { status: 'pending', dueDate: '2027-01-14', expected: true },
  { status: 'accepted', dueDate: '2027-01-14', expected: true },
  { status: 'pending', dueDate: '2027-01-15', expected: false },
  { status: 'pending', dueDate: null, expected: false },
  { status: 'done', dueDate: '2027-01-14', expected: false },
])(
  'isWorkOrderOverdue is $expected on 2027-01-15 for status $status and dueDate $dueDate',
  ({ expected, ...workOrder }) => {
    jest.useFakeTimers({ now: new Date('2027-01-15T23:30:00') });

    expect(isWorkOrderOverdue(workOrder)).toBe(expected);
  },
);

test.each([
  {
    kind: 'enquiry',
    status: 'done',
    ticketStatus: 'in_progress',
    expected: true,
  },
  {
    kind: 'enquiry',
    status: 'done',
    ticketStatus: 'resolved',
    expected: false,
  },
  {
    kind: 'enquiry',
    status: 'declined',
    ticketStatus: 'in_progress',
    expected: false,
  },
  {
    kind: 'order',
    status: 'done',
    ticketStatus: 'in_progress',
    expected: false,
  },
])(
  'canConvertToOrder is $expected for a $status $kind of a ticket that is $ticketStatus',
  ({ ticketStatus, expected, ...workOrder }) => {
    expect(canConvertToOrder(workOrder, { status: ticketStatus })).toBe(
      expected,
    );
  },
);
