import {leaveBalancesOf} from '../../registers/leaveLedger.js';

export default ({actor}) => ({leaveBalances: leaveBalancesOf(actor.id)});
