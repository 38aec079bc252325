package measurement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"hahlo/server/internal/api"
)

const (
	renewalsPerLease = 10

	isLeased    = "lease_expires_at IS NOT NULL"
	isNotLeased = "lease_expires_at IS NULL"
)

var errJobEnded = errors.New("the job is finished, deleted or with another worker")

func (r *Runner) claimJob(ctx context.Context, jobID uuid.UUID) (*Measurement, error) {
	return r.setJobColumn(ctx, jobID, isNotLeased, "lease_expires_at", time.Now().Add(r.LeaseDuration))
}

func (r *Runner) releaseJob(ctx context.Context, jobID uuid.UUID) error {
	r.reportStep(ctx, jobID, api.AnalysisStepWaiting)
	_, err := r.setJobColumn(ctx, jobID, isLeased, "lease_expires_at", nil)
	return err
}

// keepLease renews the job's lease until stop is called. The returned context is canceled when a
// renewal finds that the job has ended, which is how a deletion stops a running analysis.
func (r *Runner) keepLease(ctx context.Context, jobID uuid.UUID) (leaseCtx context.Context, stop func()) {
	leaseCtx, stop = context.WithCancel(ctx)
	go func() {
		ticks := time.Tick(r.LeaseDuration / renewalsPerLease)
		for {
			select {
			case <-leaseCtx.Done():
				return
			case <-ticks:
			}
			_, err := r.setJobColumn(leaseCtx, jobID, isLeased, "lease_expires_at", time.Now().Add(r.LeaseDuration))
			if errors.Is(err, errJobEnded) {
				stop()
			} else if err != nil && leaseCtx.Err() == nil {
				r.Service.Logger.Warn("lease was not renewed", "job_id", jobID, "error", err)
			}
		}
	}()
	return leaseCtx, stop
}

// reportStep ignores errors, because the step only shows progress.
func (r *Runner) reportStep(ctx context.Context, jobID uuid.UUID, step api.AnalysisStep) {
	if updated, err := r.setJobColumn(ctx, jobID, isLeased, "step", step); err == nil {
		r.Service.publishState(ctx, updated)
	}
}

// setJobColumn returns errJobEnded when no measurement has the job and meets leaseCondition.
func (r *Runner) setJobColumn(ctx context.Context, jobID uuid.UUID, leaseCondition, column string, value any) (*Measurement, error) {
	var updated Measurement
	result := r.Service.DB.WithContext(ctx).Model(&updated).Clauses(clause.Returning{}).
		Where("job_id = ?", jobID).Where(leaseCondition).Update(column, value)
	if result.Error != nil {
		return nil, fmt.Errorf("set %s of job %s: %w", column, jobID, result.Error)
	}
	if result.RowsAffected == 0 {
		return nil, errJobEnded
	}
	return &updated, nil
}
