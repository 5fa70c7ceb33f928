package timecard

import (
	"time"

	"github.com/samber/lo"

	"turnout/server/internal/api"
	"turnout/server/internal/model"
)

const (
	// MatchWindow is how long before a shift an "in" matches it, whenever its "out" is.
	MatchWindow = 4 * time.Hour
	// MissingOutAfterIn is the least time from an "in" to its "missing out".
	MissingOutAfterIn = 16 * time.Hour
	// MissingOutAfterBlock is the least time from the end of a block to a "missing out" in it.
	MissingOutAfterBlock = 2 * time.Hour
)

// GetGrace returns how far from a block's start or end a punch is still on time.
func GetGrace(organization model.Organization) time.Duration {
	return time.Duration(organization.ClockGraceMin) * time.Minute
}

// MatchPairs sets the block and the exceptions of one member's consecutive pairs.
func MatchPairs(pairs []Pair, blocks []Block, grace time.Duration, now time.Time) {
	for index := range pairs {
		pairs[index].Block = findBlock(pairs[index], blocks, now)
	}
	for index, pair := range pairs {
		isFirstOfBlock := index == 0 || !pair.Block.isSame(pairs[index-1].Block)
		isLastOfBlock := index == len(pairs)-1 || !pair.Block.isSame(pairs[index+1].Block)
		for _, punch := range pair.ListPunches() {
			switch {
			case len(pair.Block) == 0:
				punch.addException(api.PunchExceptionNoShift)
			case punch == pair.In && isFirstOfBlock:
				punch.addTimingException(pair.Block.Start(), grace)
			case punch == pair.Out && isLastOfBlock:
				punch.addTimingException(pair.Block.End(), grace)
			}
			if pair.IsMissingOut(now) {
				punch.addException(api.PunchExceptionMissingOut)
			}
			punch.addStoredExceptions()
		}
	}
}

// findBlock returns the block in progress at the "in", else the next one if it starts soon or before the "out".
func findBlock(pair Pair, blocks []Block, now time.Time) Block {
	inTime := pair.In.Minute()
	block, found := lo.Find(blocks, func(block Block) bool { return block.End().After(inTime) })
	if !found {
		return nil
	}
	// A member who is still clocked in has worked until now, unless the "out" is already missing.
	outTime := lo.Earliest(now, inTime.Add(MissingOutAfterIn))
	if pair.Out != nil {
		outTime = pair.Out.Minute()
	}
	if block.Start().Sub(inTime) <= MatchWindow || block.Start().Before(outTime) {
		return block
	}
	return nil
}

// IsMissingOut reports whether the pair's "out" is overdue at now.
func (p Pair) IsMissingOut(now time.Time) bool {
	if p.Out != nil || now.Sub(p.In.Minute()) <= MissingOutAfterIn {
		return false
	}
	return len(p.Block) == 0 || now.Sub(p.Block.End()) > MissingOutAfterBlock
}

func (p *Punch) addException(exception api.PunchException) {
	p.Exceptions = append(p.Exceptions, exception)
}

func (p *Punch) addTimingException(scheduledTime time.Time, grace time.Duration) {
	if offset := p.Minute().Sub(scheduledTime.Truncate(time.Minute)); offset < -grace {
		p.addException(api.PunchExceptionEarly)
	} else if offset > grace {
		p.addException(api.PunchExceptionLate)
	}
}

func (p *Punch) addStoredExceptions() {
	if p.LocationException != nil {
		p.addException(*p.LocationException)
	}
	if p.IsReported {
		p.addException(api.PunchExceptionReported)
	}
}
