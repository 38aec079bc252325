package measurement

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"

	"hahlo/server/internal/analysis/unusable"
	"hahlo/server/internal/api"
	"hahlo/server/internal/media"
	"hahlo/server/internal/pipeline"
)

const analysisTimeout = 15 * time.Minute

// Analyzer turns a recording into an unpriced result. An *unusable.Error is final, and any other
// error is retried.
type Analyzer interface {
	Analyze(ctx context.Context, recording pipeline.Recording, onStep func(api.AnalysisStep)) (pipeline.Output, error)
}

// Pricer sets the value of a result.
type Pricer interface {
	PriceResult(ctx context.Context, result api.StandResult, region *api.PriceRegion) (api.StandResult, error)
}

// RetryError asks the queue to run the job again after Delay.
type RetryError struct {
	Delay time.Duration
	Cause error
}

func (e *RetryError) Error() string { return fmt.Sprintf("retry in %v: %v", e.Delay, e.Cause) }

// Runner runs analysis jobs in a worker.
type Runner struct {
	Service  *Service
	Analyzer Analyzer
	Pricer   Pricer
	// RetryDelays has one item for each automatic retry.
	RetryDelays []time.Duration
	// LeaseDuration is how long a job stays with a worker that has stopped renewing its lease.
	LeaseDuration time.Duration
}

// RunJob makes one attempt at a job. It does nothing if the job has ended or is already running.
// Any error other than a *RetryError means that no outcome was stored.
func (r *Runner) RunJob(ctx context.Context, jobID uuid.UUID) error {
	claimed, err := r.claimJob(ctx, jobID)
	if err == nil {
		err = r.runAttempt(ctx, jobID, claimed)
	}
	if errors.Is(err, errJobEnded) {
		return nil
	}
	return err
}

func (r *Runner) runAttempt(ctx context.Context, jobID uuid.UUID, measurement *Measurement) error {
	leaseCtx, stopRenewing := r.keepLease(ctx, jobID)
	defer stopRenewing()

	output, err := r.analyzeRecording(leaseCtx, jobID, measurement)
	if err == nil {
		err = r.Service.completeJob(ctx, jobID, output)
	}
	switch unusableErr, isUnusable := errors.AsType[*unusable.Error](err); {
	case err == nil:
		r.Service.Logger.Info("analysis is done", "job_id", jobID)
		return nil
	case ctx.Err() != nil:
		// The worker is shutting down, which uses no retry.
		return errors.Join(ctx.Err(), r.releaseJob(context.WithoutCancel(ctx), jobID))
	case isUnusable:
		r.Service.Logger.Info("recording is unusable", "job_id", jobID, "error", err)
		return r.Service.failJob(ctx, jobID, unusableErr.Code)
	default:
		return r.Service.retryJob(ctx, jobID, r.RetryDelays, err)
	}
}

func (r *Runner) analyzeRecording(ctx context.Context, jobID uuid.UUID, measurement *Measurement) (pipeline.Output, error) {
	ctx, cancel := context.WithTimeout(ctx, analysisTimeout)
	defer cancel()

	var motion motionTrack
	if err := r.Service.DB.WithContext(ctx).Take(&motion, "measurement_id = ?", measurement.ID).Error; err != nil {
		return pipeline.Output{}, fmt.Errorf("find motion track: %w", err)
	}
	recording := pipeline.Recording{
		VideoPath:   r.Service.Media.Path(media.VideoName(*measurement.VideoID)),
		MotionJSON:  motion.Track,
		LatitudeDeg: measurement.Lat,
	}
	output, err := r.Analyzer.Analyze(ctx, recording, func(step api.AnalysisStep) { r.reportStep(ctx, jobID, step) })
	if err != nil {
		return pipeline.Output{}, err
	}
	output.Result.MeasurementID = &measurement.ClientID
	output.Result, err = r.Pricer.PriceResult(ctx, output.Result, measurement.PriceRegion)
	return output, err
}
